# Copy .env.example to .env and fill it in, then run: docker compose up --detach --build
name: cratewell

services:
    server:
        build: .
        init: true
        restart: unless-stopped
        stop_grace_period: 30s
        depends_on:
            database:
                condition: service_healthy
        env_file: .env
        environment:
            DATABASE_URL: postgres://cratewell@database:5432/cratewell
            PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
            STORAGE_DIR: /data
            HOST: 0.0.0.0
            PORT: 4000
        ports:
            - ${HOST:-127.0.0.1}:${PORT:-4000}:4000
        volumes:
            - files:/data

    database:
        image: postgres:15-bookworm
        restart: unless-stopped
        shm_size: 256mb
        environment:
            POSTGRES_USER: cratewell
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
        healthcheck:
            test:
                [
                    "CMD",
                    "pg_isready",
                    "--host=127.0.0.1",
                    "--username=cratewell",
                ]
            interval: 5s
            retries: 20
        volumes:
            - database:/var/lib/postgresql/data

volumes:
    database:
    files:
