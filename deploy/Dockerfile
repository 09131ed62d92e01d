# Two targets, `server` and `web`. The build context is the repository's root.

FROM python:3.11-slim-bookworm AS server-dependencies
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY backend/pyproject.toml backend/poetry.lock backend/poetry.toml ./
RUN poetry sync --only main --compile --no-interaction

FROM python:3.11-slim-bookworm AS server
RUN useradd --uid 10001 --create-home cabriole
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
COPY --from=server-dependencies /app/.venv .venv
COPY backend/alembic.ini ./
COPY backend/migrations migrations
COPY backend/cabriole cabriole
RUN python -m compileall -q cabriole
USER 10001

FROM node:22-bookworm-slim AS web-export
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY mobile/package.json mobile/
RUN npm ci --no-audit --no-fund
COPY mobile mobile
ARG EXPO_PUBLIC_API_URL
ENV EXPO_NO_TELEMETRY=1
RUN npm run export --workspace mobile -- --platform web

FROM nginxinc/nginx-unprivileged:1.28-alpine AS web
COPY deploy/nginx.conf /etc/nginx/conf.d/default.conf
COPY --from=web-export /app/mobile/dist /usr/share/nginx/html
