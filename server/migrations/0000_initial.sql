CREATE TABLE "account" (
	"user_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"granted_tier" text DEFAULT 'free' NOT NULL,
	"clock" bigint DEFAULT 0 NOT NULL,
	"synced_story_count" integer DEFAULT 0 NOT NULL,
	"suspended_story_count" integer DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "account_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_session" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "auth_session_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "auth_session_previous_token_hash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limit" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_code" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"entitled_until" bigint NOT NULL,
	"next_check_at" bigint,
	CONSTRAINT "subscription_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "sync_record" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"type" text NOT NULL,
	"story_id" text,
	"changed_at" bigint NOT NULL,
	"activity_at" bigint,
	"record" json NOT NULL,
	"merge_state" json NOT NULL,
	CONSTRAINT "sync_record_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "auth_session" ADD CONSTRAINT "auth_session_user_id_account_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."account"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription" ADD CONSTRAINT "subscription_user_id_account_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."account"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_record" ADD CONSTRAINT "sync_record_user_id_account_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."account"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_session_by_user" ON "auth_session" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_session_by_expiry" ON "auth_session" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscription_by_user" ON "subscription" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscription_by_next_check" ON "subscription" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "sync_record_by_change" ON "sync_record" USING btree ("user_id","changed_at");--> statement-breakpoint
CREATE INDEX "sync_record_by_type" ON "sync_record" USING btree ("user_id","type");--> statement-breakpoint
CREATE INDEX "sync_record_by_story" ON "sync_record" USING btree ("user_id","story_id");--> statement-breakpoint
CREATE INDEX "sync_record_by_activity" ON "sync_record" USING btree ("user_id","activity_at") WHERE "sync_record"."activity_at" is not null;