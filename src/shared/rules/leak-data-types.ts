/** The providers' names under each plain type. A type's text is `leaks.type.<type>`. */
const NAMES = {
  password: 'passwords; historical passwords; passwords history',
  recovery: 'security questions and answers; password hints; mothers maiden names',
  keys: 'auth tokens; encrypted keys; pins',
  walletKeys: 'mnemonic phrases',
  card: 'credit cards; credit card cvv; credit card details',
  bank: 'bank account numbers',
  identity:
    "government issued ids; government ids; national ids; partial government issued ids; passport numbers; social security numbers; driver's licenses; taxation records",
  biometric: 'biometric data',
  health: 'personal health data; health insurance information; hiv statuses',
  sexLife: 'sexual orientations; sexual preferences; sexual fetishes',
  beliefs: 'religions; political views; political donations',
  origin: 'ethnicities; races',
  messages:
    'private messages; email messages; chat logs; sms messages; audio recordings; ai prompts',
  payment: 'partial credit card data; payment methods; payment histories; financial transactions',
  finances:
    'income levels; earnings; account balances; credit status information; credit scores; financial investments; net worths; loan information; home ownership statuses; socioeconomic levels; living costs; utility bills; charitable donations; cryptocurrency wallet addresses',
  phone: 'phone numbers; partial phone numbers',
  address: 'physical addresses',
  birth: 'dates of birth; partial dates of birth; years of birth; places of birth',
  email: 'email addresses; recovery email addresses',
  name: 'names; salutations',
  username: 'usernames; display names; nicknames',
  age: 'ages; age groups',
  gender: 'genders',
  nationality: 'nationalities; citizenship statuses; spoken languages; languages',
  location: 'geographic locations; latitude and longitude pairs; time zones',
  ip: 'ip addresses',
  device:
    'device information; browser user agent details; browsers; imei numbers; imsi numbers; mac addresses; device serial numbers; apps installed on devices; telecommunications carrier; cellular network names',
  activity:
    'website activity; browsing histories; login histories; device usage tracking data; forum posts; comments; profile statistics',
  purchases:
    'purchases; purchasing habits; buying preferences; loyalty program details; reward program balances; shipment tracking numbers; delivery instructions; warranty claims',
  support:
    'support tickets; customer support tickets; customer service comments; customer feedback; customer interactions; survey results',
  social:
    'social media profiles; instant messenger identities; user website urls; homepage urls; social connections; address book contacts',
  photos: 'photos; profile photos; avatars',
  profile: 'bios; personal descriptions; personal interests; astrological signs',
  family:
    "marital statuses; relationship statuses; family structure; family members' names; spouses names; spouses details; parenting plans",
  work: 'job titles; employers; occupations; job applications; employment statuses; professional skills; career levels; years of professional experience; work habits; company names; education levels; academic records; school grades (class levels)',
  body: 'physical attributes; clothing sizes; tattoo status; fitness levels; beauty ratings',
  habits: 'smoking habits; drinking habits; drink habits; drug habits; eating habits',
  vehicle:
    'vehicle details; vehicle identification numbers; vehicle identification numbers (vins); vehicle registration plates; licence plates; car ownership statuses',
  travel: 'flights taken; travel habits; travel plans',
};

export type DataType = keyof typeof NAMES;

const TYPES = Object.keys(NAMES) as DataType[];
const TYPE_BY_NAME = new Map(
  TYPES.flatMap((type) => NAMES[type].split('; ').map((name) => [name, type] as const)),
);

/** The plain types, those that matter most first, and the names that fit none as they came. */
export function plainDataTypes(dataClasses: string[]): { types: DataType[]; others: string[] } {
  const typeOf = (name: string): DataType | undefined => TYPE_BY_NAME.get(name.toLowerCase());
  const present = new Set(dataClasses.map(typeOf));
  return {
    types: TYPES.filter((type) => present.has(type)),
    others: dataClasses.filter((name) => !typeOf(name)),
  };
}
