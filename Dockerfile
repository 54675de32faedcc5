FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build
# The server's production packages replace the full install. None needs an install script.
RUN npm ci --omit=dev --ignore-scripts --workspace server

FROM node:20-bookworm-slim
RUN apt-get update \
	&& apt-get install --yes --no-install-recommends ffmpeg \
	&& rm -rf /var/lib/apt/lists/* \
	&& install --directory --owner=node --group=node /data
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/server server
COPY --from=build /app/front/dist front/dist

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 STORAGE_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=10s --start-period=30s \
	CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]
