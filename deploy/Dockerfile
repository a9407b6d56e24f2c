# From the project's root: docker build -f deploy/Dockerfile -t barrier-access .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp \
 && npm install --global --allow-scripts=better-sqlite3 \
    --prefix /opt/barrier-access /tmp/barrier-access-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/barrier-access /opt/barrier-access
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/barrier-access/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8443
ENTRYPOINT ["barrier-access"]
CMD ["serve"]
