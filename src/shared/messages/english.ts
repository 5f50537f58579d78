import account from './en/account.json' with { type: 'json' };
import attachments from './en/attachments.json' with { type: 'json' };
import claims from './en/claims.json' with { type: 'json' };
import common from './en/common.json' with { type: 'json' };
import companies from './en/companies.json' with { type: 'json' };
import complaints from './en/complaints.json' with { type: 'json' };
import device from './en/device.json' with { type: 'json' };
import discover from './en/discover.json' with { type: 'json' };
import errors from './en/errors.json' with { type: 'json' };
import leaks from './en/leaks.json' with { type: 'json' };
import legal from './en/legal.json' with { type: 'json' };
import requestErrors from './en/request-errors.json' with { type: 'json' };
import requests from './en/requests.json' with { type: 'json' };

/** The interface's message files by name. Every language has a folder with the same files. */
export const ENGLISH = {
  account,
  attachments,
  claims,
  common,
  companies,
  complaints,
  device,
  discover,
  errors,
  leaks,
  legal,
  'request-errors': requestErrors,
  requests,
};
