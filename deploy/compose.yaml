# Atrium, PostgreSQL, and Caddy for TLS. The variables come from deploy/.env: see docs/operations.md.
name: atrium

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, it rotates its files.
  logging: { driver: local }

services:
  atrium:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args: [BASE_IMAGE]
    environment:
      DATABASE_URL: postgres://atrium:${DATABASE_PASSWORD:?}@postgres:5432/atrium
      SECRET_KEY: ${SECRET_KEY:?}
      PUBLIC_URL: https://${DOMAIN:?}
      # No port of this service is published, so only the other services reach it.
      TRUSTED_PROXIES: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    volumes: [files:/app/data]
    depends_on:
      postgres: { condition: service_healthy }
    init: true
    cap_drop: [ALL]
    stop_grace_period: 30s

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    configs:
      - { source: create-database, target: /docker-entrypoint-initdb.d/atrium.sql }
    volumes: [database:/var/lib/postgresql/data]
    shm_size: 256m
    healthcheck:
      # Over TCP, because the server that runs the initial script listens only on its socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, postgres]
      interval: 5s
      start_period: 1m

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]

configs:
  create-database:
    content: |
      create role atrium login password '${DATABASE_PASSWORD:?}';
      create database atrium owner atrium;

volumes:
  certificates:
  database:
  files:
