# What the lanes of .ci/run need. Each install does nothing where its work is already done.

COMPILER_PACKAGES=(g++ make ccache)
SYSTEM_PACKAGES=(chromium-headless-shell libegl1 libgles2 libgl1-mesa-dri postgresql osmium-tool poppler-utils fonts-roboto-unhinted)
seaweedfs=${XDG_CACHE_HOME:-$HOME/.cache}/tactical-event-companion/seaweedfs

# Each install of the package compiles SQLite, for over a minute. With ccache only the first does.
PATH=/usr/lib/ccache:$PATH:$seaweedfs/bin

as_root() { if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi; }
# PostgreSQL refuses to run as root.
as_database_owner() { if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi; }
postgres_program() { echo "$(ls -d /usr/lib/postgresql/*/bin | sort -V | tail -n 1)/$1"; }

missing_packages() {
    for package in "$@"; do
        [ "$(dpkg-query -W -f '${db:Status-Status}' "$package" 2>/dev/null)" = installed ] || echo "$package"
    done
}

install_packages() {
    local missing
    missing=$(missing_packages "$@")

    [ -z "$missing" ] || as_root env DEBIAN_FRONTEND=noninteractive apt-get install -qq -y $missing >/dev/null
}

# This one runs before the others, where sudo can still ask for a password.
install_compiler() {
    [ -z "$(missing_packages "${COMPILER_PACKAGES[@]}" "${SYSTEM_PACKAGES[@]}")" ] || as_root apt-get update -qq
    install_packages "${COMPILER_PACKAGES[@]}"
}

install_system() { install_packages "${SYSTEM_PACKAGES[@]}"; }

# Debian has no S3-compatible server.
install_seaweedfs() { command -v weed || micromamba create --quiet -y -p "$seaweedfs" -c conda-forge seaweedfs; }

# The install scripts are left to `sqlite` and `build`, so that lint need not wait for the compiler.
install_modules() { npm_config_ignore_scripts=true node scripts/setup.js; }
install_sqlite() { node -e "require('better-sqlite3')(':memory:')" 2>/dev/null || JOBS=max npm rebuild better-sqlite3; }
install_build() { node scripts/build.js; }

# Loads the app and runs no test. That fills Jest's cache while SQLite compiles, or each part of `app` would compile React Native itself.
install_babel() { run_tests app/map.test --testNamePattern='^$' --verbose=false; }

# The tests that restart PostgreSQL bring their own, so this one need not survive a crash.
install_database() {
    local cluster port
    local options='-c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=off -c full_page_writes=off -c synchronous_commit=off'

    cluster=$(as_database_owner mktemp -d -p /tmp)
    port=$(node -e "const probe = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(probe.address().port)); probe.close(); })")
    echo "$cluster" >"$work/cluster"
    echo "postgres://postgres@127.0.0.1:$port/postgres" >"$work/database-url"
    as_database_owner "$(postgres_program initdb)" -A trust -E UTF8 -U postgres --no-sync -D "$cluster" >/dev/null
    as_database_owner "$(postgres_program pg_ctl)" -D "$cluster" -l "$cluster/log" -w -o "-p $port -k $cluster $options" start >/dev/null
}

stop_database() {
    if [ -e "$work/cluster" ]; then
        as_database_owner "$(postgres_program pg_ctl)" -D "$(cat "$work/cluster")" -m immediate stop >/dev/null || true
        rm -rf "$(cat "$work/cluster")"
    fi
}
