name: cabriole

# Each server process opens up to 2 x DATABASE_POOL_SIZE of PostgreSQL's 100 connections:
# api 32, timers-worker 4, payments-worker 18, mail-worker 8.
x-environment: &environment
  DATABASE_URL: postgresql://cabriole:${POSTGRES_PASSWORD:?}@postgres/cabriole
  REDIS_URL: redis://redis

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ..
    dockerfile: deploy/Dockerfile
    target: server
  env_file: .env
  environment: *environment
  init: true
  cap_drop: [ALL]
  depends_on:
    seed:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

x-celery: &celery
  <<: *server
  # A run that calls the payment gateway lasts up to 50 s.
  stop_grace_period: 60s
  healthcheck:
    test: find "$$HEARTBEAT_PATH" -mmin -2 | grep -q .
    start_period: 60s

x-celery-environment: &celery-environment
  <<: *environment
  DATABASE_POOL_SIZE: '2'
  HEARTBEAT_PATH: /home/cabriole/heartbeat

services:
  check-settings:
    <<: *server
    command: python -m cabriole.production_settings
    restart: 'no'
    depends_on: {}

  migrate:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      check-settings:
        condition: service_completed_successfully
      postgres:
        condition: service_healthy

  seed:
    <<: *server
    command: python -m cabriole.cli seed-cities
    restart: 'no'
    depends_on:
      migrate:
        condition: service_completed_successfully

  api:
    <<: *server
    command: >-
      uvicorn cabriole.main:app --log-level warning --no-server-header
      --proxy-headers --timeout-keep-alive 130 --timeout-graceful-shutdown 30
      --ws-max-size 4096 --ws-per-message-deflate false --timeout-worker-healthcheck 60
    environment:
      <<: *environment
      DATABASE_POOL_SIZE: '8'
      UVICORN_HOST: 0.0.0.0
      WEB_CONCURRENCY: '2'
      # The TLS proxy's connections arrive from the gateway of Docker's private network.
      FORWARDED_ALLOW_IPS: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    ports: ['127.0.0.1:8000:8000']
    stop_grace_period: 40s
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/health')"
      start_period: 60s

  # Offers and deadlines. Its jobs call no external server, so an outage cannot delay them.
  timers-worker:
    <<: *celery
    command: celery --app cabriole.main:worker --quiet worker --queues timers --concurrency 1
    environment: *celery-environment

  payments-worker:
    <<: *celery
    command: celery --app cabriole.main:worker --quiet worker --queues payments --concurrency 3
    environment:
      <<: *celery-environment
      DATABASE_POOL_SIZE: '3'

  mail-worker:
    <<: *celery
    command: >-
      celery --app cabriole.main:worker --quiet worker --queues mail,maintenance --concurrency 2
    environment: *celery-environment

  # Run exactly one. Its schedule stays in memory, because deadlines are in PostgreSQL.
  scheduler:
    <<: *celery
    command: celery --app cabriole.main:worker --quiet beat --scheduler celery.beat:Scheduler
    environment: *celery-environment

  web:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      target: web
      args:
        EXPO_PUBLIC_API_URL: ${API_URL:?}
    cap_drop: [ALL]
    ports: ['127.0.0.1:8080:8080']
    healthcheck:
      test: wget -q --spider http://127.0.0.1:8080/

  postgres:
    <<: *service
    image: postgres:15-bookworm
    # The default verbosity logs the values of a row that violates a constraint.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: cabriole
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 256mb
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username cabriole
      interval: 5s
      start_period: 60s

  # Its contents are disposable. The memory limit bounds the queue of a stopped worker.
  redis:
    <<: *service
    image: redis:7-alpine
    command: redis-server --save '' --maxmemory 64mb --maxmemory-policy allkeys-lru
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  postgres:
