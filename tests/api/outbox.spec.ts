import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { afterAll, expect, it } from 'vitest';
import { MINUTE } from '../../src/utils/instant.ts';
import { useServer } from '../support/api.ts';

const smtp = { down: true, mails: [] };
const listener = createServer(async (socket) => {
  if (smtp.down) return socket.end('421 Try later\r\n');
  socket.write('220 Stand-in\r\n');
  let mail;
  for await (const line of createInterface(socket)) {
    if (line === 'DATA') {
      mail = [];
      socket.write('354 Go on\r\n');
    } else if (mail && line !== '.') {
      mail.push(line);
    } else {
      if (mail) smtp.mails.push(mail.join('\n'));
      mail = undefined;
      socket.write('250 OK\r\n');
    }
  }
});
await once(listener.listen(0, '127.0.0.1'), 'listening');
afterAll(() => listener.close());

const server = useServer({
  SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  MAIL_FROM: 'rights@example.org',
});

it('mail waits while the mail server is down, and then goes out once', async () => {
  const { email } = await server.signUp();
  expect(await server.ctx.outbox.deliver()).toBe(0);
  smtp.down = false;
  server.clock.advance(MINUTE);
  expect([await server.ctx.outbox.deliver(), await server.ctx.outbox.deliver()]).toEqual([1, 0]);
  expect(smtp.mails).toEqual([expect.stringContaining(`To: ${email}`)]);
  expect(smtp.mails[0]).toContain(`${server.url}/verify-email?token=`);
  expect(server.logs.join('')).not.toContain(email);
  expect((await server.anonymous.get('/about')).body.mailGoesToTerminal).toBe(false);
});
