import { getCompany } from '../../services/server/companies/companies.service.ts';
import { addCustomCompany } from '../../services/server/companies/custom-companies.service.ts';
import type { Context } from '../../services/server/context.ts';
import { companySchema, customCompanySchema } from '../../shared/contracts/companies.contract.ts';
import { idParams } from '../../shared/contracts/fields.ts';
import { USER, type Api } from './http/api.ts';

export function companiesRoutes(api: Api, ctx: Context): void {
  api.get(
    '/companies/:id',
    {
      config: USER,
      schema: { summary: 'Read a company', params: idParams, response: { 200: companySchema } },
    },
    ({ user, params }) => getCompany(ctx, user, params.id),
  );

  api.post(
    '/companies',
    {
      config: USER,
      schema: {
        summary: 'Add a company that only this user sees',
        body: customCompanySchema,
        response: { 201: companySchema },
      },
    },
    async ({ user, writeId, body }, reply) =>
      reply.code(201).send(await addCustomCompany(ctx, user, writeId, body)),
  );
}
