# Build from the repository's root: docker build --file deploy/Dockerfile .

# Any image with Node 24. Go live needs one that also has ffmpeg.
ARG BASE_IMAGE=node:24-slim

FROM ${BASE_IMAGE} AS build
WORKDIR /source
COPY . .
RUN rm -r bench dev test && find apps packages -name '*.test.ts' -delete
RUN npm ci --no-audit
RUN npm run build

FROM ${BASE_IMAGE} AS release
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
COPY package.json package-lock.json tsconfig.base.json ./
COPY --from=build /source/packages/domain packages/domain
COPY --from=build /source/apps/server apps/server
RUN npm ci --no-audit --omit=dev --workspace apps/server --include-workspace-root && npm cache clean --force
COPY --from=build /source/apps/client/dist apps/client/dist
COPY --from=build /source/apps/console/dist apps/console/dist
RUN install -d -o 1000 -g 1000 data

USER 1000:1000
VOLUME /app/data
EXPOSE 3000
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Not `npm start`, whose shell would keep SIGTERM from the server.
CMD ["node", "--import", "tsx", "apps/server/main.ts"]
