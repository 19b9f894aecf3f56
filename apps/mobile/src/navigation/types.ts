import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TextRange } from '@tuckleaf/domain';

/** Where the Reader opens. Without one it opens at the saved position. */
export type ReaderTarget =
  | { type: 'start' }
  | { type: 'chapter'; chapterIndex: number }
  /** Shows a passage without moving the saved position. */
  | { type: 'passage'; range: TextRange };

export type TabParams = {
  Library: undefined;
  Notebook: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  ImportResults: undefined;
  StoryDetails: { storyId: string };
  Versions: { storyId: string };
  Changes: { fromVersionId: string; toVersionId: string };
  ChapterDiff: { fromVersionId: string; toVersionId: string; fromIndex: number; toIndex: number };
  /** With `versionId`, an earlier version is shown read-only. */
  Reader: { storyId: string; target?: ReaderTarget; versionId?: string };
  PersonalTags: undefined;
  TextSearch: { text: string };
  Account: undefined;
  SignIn: undefined;
  Upgrade: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
