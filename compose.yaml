# Not run: this file has never been started. docs/deploying.md lists what `.env` must hold.
services:
  proxy:
    # Caddy gets and renews the certificate for DOMAIN by itself.
    image: caddy:2
    restart: unless-stopped
    configs: [{ source: caddy, target: /etc/caddy/Caddyfile }]
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']

  app:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      TRUST_PROXY: 'true'
      DATABASE_URL: postgres://rights:${POSTGRES_PASSWORD:?}@database/rights
    volumes: ['files:/data', 'backups:/backups']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: rights
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U rights
      interval: 5s
      start_period: 60s

configs:
  caddy:
    # Caddy's lines about failed calls hold the client's address and the URL, so they are left out.
    content: |
      {
        log default {
          exclude http.log.error http.handlers.reverse_proxy
        }
      }
      ${DOMAIN:?} {
        reverse_proxy app:3000
      }

volumes:
  backups:
  certificates:
  database:
  files:
