import account from './en/account.json' with { type: 'json' };
import common from './en/common.json' with { type: 'json' };
import errors from './en/errors.json' with { type: 'json' };
import legal from './en/legal.json' with { type: 'json' };

/** The message files that the first screen needs. Every language has files of the same names. */
export const ENGLISH_FIRST = { account, common, errors, legal };
