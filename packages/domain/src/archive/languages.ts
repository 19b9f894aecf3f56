/** A BCP 47 tag, the name that the archive displays, and other names and codes that files use. */
type Language = readonly [tag: string, name: string, ...aliases: string[]];

const LANGUAGES: readonly Language[] = [
  ['af', 'Afrikaans'],
  ['ar', 'العربية', 'Arabic', 'ara'],
  ['be', 'беларуская', 'Belarusian'],
  ['bg', 'Български', 'Bulgarian'],
  ['bn', 'বাংলা', 'Bengali'],
  ['bs', 'Bosanski', 'Bosnian'],
  ['ca', 'Català', 'Catalan'],
  ['cs', 'Čeština', 'Czech', 'ces', 'cze'],
  ['cy', 'Cymraeg', 'Welsh'],
  ['da', 'Dansk', 'Danish', 'dan'],
  ['de', 'Deutsch', 'German', 'deu', 'ger'],
  ['el', 'Ελληνικά', 'Greek', 'ell'],
  ['en', 'English', 'eng'],
  ['eo', 'Esperanto'],
  ['es', 'Español', 'Spanish', 'spa'],
  ['et', 'eesti keel', 'Estonian'],
  ['eu', 'Euskara', 'Basque'],
  ['fa', 'فارسی', 'Persian', 'Farsi', 'fas'],
  ['fi', 'suomi', 'Finnish', 'fin'],
  ['fil', 'Filipino', 'Tagalog', 'tl'],
  ['fr', 'Français', 'French', 'fra', 'fre'],
  ['ga', 'Gaeilge', 'Irish'],
  ['gd', 'Gàidhlig', 'Scottish Gaelic'],
  ['gl', 'Galego', 'Galician'],
  ['he', 'עברית', 'Hebrew', 'heb', 'iw'],
  ['hi', 'हिन्दी', 'Hindi', 'hin'],
  ['hr', 'Hrvatski', 'Croatian'],
  ['hu', 'Magyar', 'Hungarian', 'hun'],
  ['hy', 'հայերեն', 'Armenian'],
  ['id', 'Bahasa Indonesia', 'Indonesian', 'ind'],
  ['is', 'Íslenska', 'Icelandic'],
  ['it', 'Italiano', 'Italian', 'ita'],
  ['ja', '日本語', 'Japanese', 'jpn'],
  ['ko', '한국어', 'Korean', 'kor'],
  ['la', 'Lingua latina', 'Latin', 'lat'],
  ['lt', 'Lietuvių kalba', 'Lithuanian'],
  ['lv', 'Latviešu valoda', 'Latvian'],
  ['mk', 'македонски', 'Macedonian'],
  ['mr', 'मराठी', 'Marathi'],
  ['ms', 'Bahasa Malaysia', 'Malay'],
  ['nl', 'Nederlands', 'Dutch', 'nld', 'dut'],
  ['no', 'Norsk', 'Norwegian', 'nb', 'nn', 'nor'],
  ['pl', 'Polski', 'Polish', 'pol'],
  ['pt', 'Português', 'Portuguese', 'por'],
  ['pt-BR', 'Português brasileiro', 'ptBR'],
  ['pt-PT', 'Português europeu', 'ptPT'],
  ['ro', 'Română', 'Romanian', 'ron'],
  ['ru', 'Русский', 'Russian', 'rus'],
  ['sk', 'Slovenčina', 'Slovak'],
  ['sl', 'Slovenščina', 'Slovenian'],
  ['sq', 'Shqip', 'Albanian'],
  ['sr', 'Српски', 'Serbian'],
  ['sv', 'Svenska', 'Swedish', 'swe'],
  ['sw', 'Kiswahili', 'Swahili'],
  ['ta', 'தமிழ்', 'Tamil'],
  ['th', 'ไทย', 'Thai', 'tha'],
  ['tr', 'Türkçe', 'Turkish', 'tur'],
  ['uk', 'Українська', 'Ukrainian', 'ukr'],
  ['ur', 'اُردُو', 'Urdu'],
  ['vi', 'Tiếng Việt', 'Vietnamese', 'vie'],
  ['yi', 'יידיש', 'Yiddish'],
  ['yue', '中文-广东话 粵語', 'Cantonese'],
  ['zh', '中文-普通话 國語', '中文', 'Chinese', 'zho', 'chi', 'cmn'],
];

const LANGUAGES_BY_KEY = new Map(
  LANGUAGES.flatMap((language) => language.map((key) => [key.toLowerCase(), language] as const)),
);

const LANGUAGE_TAG_PATTERN = /^([a-z]{2,3})(?:-[a-z\d]{2,8}){0,3}$/;
const UNDETERMINED_TAG = 'und';

function getLookupKey(codeOrName: string): string {
  const key = codeOrName.trim().normalize('NFC').toLowerCase().replace(/_/g, '-');
  return key === UNDETERMINED_TAG ? '' : key;
}

/** Returns one name for all codes and names of a language. An unknown value is only trimmed. */
export function normalizeLanguage(codeOrName: string): string {
  const key = getLookupKey(codeOrName);
  if (key === '') return '';
  const primarySubtag = LANGUAGE_TAG_PATTERN.exec(key)?.[1] ?? '';
  const language = LANGUAGES_BY_KEY.get(key) ?? LANGUAGES_BY_KEY.get(primarySubtag);
  return language?.[1] ?? codeOrName.trim();
}

/** Returns the BCP 47 tag for a language's code or name, or `''` if it is unknown. */
export function getLanguageTag(codeOrName: string): string {
  const key = getLookupKey(codeOrName);
  return LANGUAGES_BY_KEY.get(key)?.[0] ?? (LANGUAGE_TAG_PATTERN.test(key) ? key : '');
}
