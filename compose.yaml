# The server on PostgreSQL behind TLS. Not run by the project's tests: see docs/operators/hosting.md.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://events:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env, with letters and digits only}@database/events
      TRUST_PROXY: uniquelocal
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: events
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U events
      interval: 5s

  # Gets and renews the certificate by itself. It keeps no access log, which would hold trackers' tokens.
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

configs:
  caddyfile:
    content: |
      {
        log {
          exclude http.log.error
        }
      }
      {$$DOMAIN} {
        reverse_proxy server:3000
      }

volumes:
  files:
  database:
  certificates:
