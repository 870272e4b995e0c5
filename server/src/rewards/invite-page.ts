import { referralCode } from '@matchmaking/contract';
import { Eta } from 'eta';
import type { FastifyPluginCallback } from 'fastify';
import type { Services } from '../platform/services';
import { reading } from '../platform/work';
import { findReferrer } from './referrals';

// A forwarded link reaches strangers, so the page does not say who sent it.
const PAGE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Join Matchmaking Network</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #000; color: #ccc;
    font: 1rem/1.5 Inter, system-ui, sans-serif; text-align: center; }
  main { max-width: 24rem; padding: 2rem 1.25rem; display: grid; gap: 1rem; }
  h1, p { margin: 0; }
  h1 { color: #fcd3aa; font-size: 2rem; line-height: 1.2; }
  .code { margin: 0.5rem 0; padding: 1rem; border: 1px solid #333; border-radius: 16px; background: #1a1a1a; }
  .code strong { display: block; color: #fff; font-size: 1.75rem; letter-spacing: 0.15em; user-select: all; }
  a { padding: 0.9rem; border: 1px solid #0091ad; border-radius: 16px; color: #fff; font-size: 1.125rem;
    font-weight: 700; text-decoration: none; }
  a.main { background: linear-gradient(90deg, #007f98, #006b7d); }
  a:active { opacity: 0.8; }
  small { color: #999; }
</style>
</head>
<body>
<main>
  <h1><%= it.code ? 'You are invited' : 'This invite is not valid' %></h1>
  <p>Matchmaking Network helps you find a spouse through people you already know.</p>
  <% if (it.code) { %>
  <p class="code">Your referral code <strong><%= it.code %></strong></p>
  <% } else { %>
  <p>Check the link, or join without a code.</p>
  <% } %>
  <a class="main" href="/<%= it.query %>">Join in this browser</a>
  <a href="matchmaking://<%= it.query %>">Open the app</a>
  <small>For adults of 18 and over, and for marriage only.</small>
</main>
</body>
</html>`;

export const invitePage: FastifyPluginCallback<{ services: Services }> = (app, { services }, done) => {
  const eta = new Eta();
  const page = eta.compile(PAGE);
  app.get<{ Params: { code: string } }>('/join/:code', async (request, reply) => {
    const typed = referralCode.safeParse(request.params.code).data;
    const code = typed && (await findReferrer(reading(services), typed)) ? typed : undefined;
    const query = code ? `?ref=${encodeURIComponent(code)}` : '';
    return reply
      .code(code ? 200 : 404)
      .type('text/html; charset=utf-8')
      .send(eta.render(page, { code, query }));
  });
  done();
};
