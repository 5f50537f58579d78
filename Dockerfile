# Not run: this image has never been built. docs/deploying.md says what was tried in its place.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build \
  && npm pack --ignore-scripts \
  && mkdir /app \
  && tar -xzf gdpr-data-rights-*.tgz -C /app --strip-components=1 \
  && cp package-lock.json .npmrc /app \
  && cd /app \
  && npm ci --omit=dev --ignore-scripts --no-audit --no-fund

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
COPY --from=build /app /app
RUN install -d -o node -g node /data /backups
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node", "/app/scripts/launch.js"]
CMD ["serve"]
