# Not built or run by the project's tests: see docs/operators/hosting.md.
FROM node:20-bookworm AS build
WORKDIR /app
COPY . .
RUN npm ci && npm prune --omit=dev --ignore-scripts

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist/web dist/web
COPY --from=build /app/public/tiles public/tiles
COPY --from=build /app/rules rules
COPY --from=build /app/server server
COPY --from=build /app/tiles tiles
RUN mkdir /data && chown node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/health').then(({ok}) => process.exit(ok ? 0 : 1))"
ENTRYPOINT ["node", "server/cli.js"]
CMD ["serve"]
