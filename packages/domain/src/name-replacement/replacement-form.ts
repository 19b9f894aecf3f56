import { z } from 'zod';

const MAX_REPLACEMENT_LENGTH = 40;

const textSchema = z
  .string()
  .trim()
  .max(MAX_REPLACEMENT_LENGTH, `Use up to ${MAX_REPLACEMENT_LENGTH} characters.`);

/** A row without a name is valid: it replaces nothing, and is not saved. */
export const replacementFormSchema = z.object({
  replacements: z
    .array(z.object({ placeholder: textSchema, name: textSchema }))
    .superRefine((replacements, context) => {
      const usedKeys = new Set<string>();
      for (const [index, { placeholder, name }] of replacements.entries()) {
        if (name === '') continue;
        const key = placeholder.toLowerCase();
        const addIssue = (message: string) =>
          context.addIssue({ code: 'custom', path: [index, 'placeholder'], message });
        if (key === '') addIssue('Enter the text to replace.');
        else if (usedKeys.has(key)) addIssue('This is already replaced above.');
        usedKeys.add(key);
      }
    }),
});

export type ReplacementForm = z.infer<typeof replacementFormSchema>;
