/** The code page in which Excel on Windows saves CSV, by the language of the computer. */
export const FILE_LANGUAGES = [
  { label: 'English', languageCodes: ['en'], encoding: 'windows-1252' },
  { label: 'Dutch', languageCodes: ['nl'], encoding: 'windows-1252' },
  { label: 'French', languageCodes: ['fr'], encoding: 'windows-1252' },
  { label: 'German', languageCodes: ['de'], encoding: 'windows-1252' },
  { label: 'Italian', languageCodes: ['it'], encoding: 'windows-1252' },
  { label: 'Portuguese', languageCodes: ['pt'], encoding: 'windows-1252' },
  { label: 'Spanish', languageCodes: ['es', 'ca'], encoding: 'windows-1252' },
  { label: 'Turkish', languageCodes: ['tr'], encoding: 'windows-1254' },
  { label: 'Arabic', languageCodes: ['ar'], encoding: 'windows-1256' },
  { label: 'Baltic languages', languageCodes: ['et', 'lt', 'lv'], encoding: 'windows-1257' },
  {
    label: 'Central European languages',
    languageCodes: ['bs', 'cs', 'hr', 'hu', 'pl', 'ro', 'sk', 'sl', 'sq'],
    encoding: 'windows-1250',
  },
  { label: 'Cyrillic script', languageCodes: ['bg', 'mk', 'ru', 'uk'], encoding: 'windows-1251' },
  { label: 'Greek', languageCodes: ['el'], encoding: 'windows-1253' },
  { label: 'Hebrew', languageCodes: ['he'], encoding: 'windows-1255' },
  { label: 'Japanese', languageCodes: ['ja'], encoding: 'cp932' },
  { label: 'Korean', languageCodes: ['ko'], encoding: 'cp949' },
  { label: 'Nordic languages', languageCodes: ['da', 'fi', 'nb', 'sv'], encoding: 'windows-1252' },
  { label: 'Simplified Chinese', languageCodes: ['zh'], encoding: 'gbk' },
  { label: 'Thai', languageCodes: ['th'], encoding: 'cp874' },
  { label: 'Western, saved as “Macintosh”', languageCodes: [], encoding: 'mac-roman' },
  { label: 'Any, saved as “Unicode text”', languageCodes: [], encoding: 'utf-16' },
];

/** Returns the entry for the device's `languageTag`, or English. */
export function findFileLanguage(languageTag) {
  const [languageCode] = languageTag.split('-');
  const language = FILE_LANGUAGES.find(({ languageCodes }) => languageCodes.includes(languageCode));
  return language ?? FILE_LANGUAGES[0];
}
