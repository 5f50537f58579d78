import { reportFailure } from './routes/cli/run.ts';
import { serve } from './routes/cli/serve.command.ts';

await serve().catch(reportFailure);
