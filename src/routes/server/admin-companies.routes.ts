import * as z from 'zod/mini';
import { COMPANY_KIND } from '../../services/server/companies/company-kind.ts';
import { dismissReport, listReports } from '../../services/server/companies/reports.service.ts';
import type { Context } from '../../services/server/context.ts';
import { companyReportSchema } from '../../shared/contracts/companies.contract.ts';
import { idParams, noContent } from '../../shared/contracts/fields.ts';
import { actionQuerySchema } from '../../shared/contracts/operator.contract.ts';
import { catalogueRoutes } from './admin-catalogue.ts';
import { ADMIN, type Api } from './http/api.ts';

export function adminCompaniesRoutes(api: Api, ctx: Context): void {
  catalogueRoutes(api, ctx, COMPANY_KIND);

  api.get(
    '/admin/reports',
    {
      config: ADMIN,
      schema: {
        summary: 'List users’ reports of wrong addresses, newest first',
        querystring: actionQuerySchema,
        response: { 200: z.array(companyReportSchema) },
      },
    },
    ({ query }) => listReports(ctx, query.limit),
  );

  api.delete(
    '/admin/reports/:id',
    {
      config: ADMIN,
      schema: {
        summary: 'Dismiss a report that is dealt with',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ params }, reply) => {
      await dismissReport(ctx, params.id);
      return reply.code(204).send();
    },
  );
}
