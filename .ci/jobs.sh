# Runs the jobs of .ci/run side by side. A job's output is printed in one piece when it ends, and any failure fails the run.

# Each job gets a process group, so that an interrupted run can end all that the job started.
set -m

slots=${CI_JOBS:-$(nproc)}
TIMEFORMAT='%0R s, processor %0U + %0S s'
declare -A started=()
names=()

result_file() { echo "$work/${1//[ \/]/-}.result"; }
passed() { grep -qs '^ok' "$(result_file "$1")"; }

wait_for_needs() {
    for need in ${NEEDS[$1]}; do
        until [ -e "$(result_file "$need")" ]; do sleep 0.5; done
        passed "$need" || { echo "Not run, because \"$need\" failed."; return 1; }
    done
}

# run_job NAME COMMAND...
run_job() {
    local name=$1 result verdict=FAILED
    result=$(result_file "$name")
    shift
    set +em

    if wait_for_needs "${name% *}" >"$result.log"; then
        { time { (set -e; "$@") >"$result.log" 2>&1; }; } 2>"$result.time"
        [ $? = 0 ] && verdict=ok
    fi

    printf '%-7s %-13s ended at %s s, took %s\n' "$verdict" "$name" "$SECONDS" "$(cat "$result.time" 2>/dev/null || echo 'no time')" >"$result.draft"
    { printf '\n== '; cat "$result.draft" "$result.log"; } >"$result.block"
    flock "$work" cat "$result.block"
    mv "$result.draft" "$result"
}

start_job() {
    names+=("$1")
    run_job "$@" </dev/null &
    started[$1]=$!
}

# Starts what a lane or an install needs, each thing once.
start_installs() {
    local need

    for need in ${NEEDS[$1]}; do
        if [ -z "${started[$need]:-}" ]; then
            start_installs "$need"
            start_job "$need" "install_$need"
        fi
    done
}

# start_lane_job LANE [PART], as soon as a core is free.
start_lane_job() {
    while [ "$(jobs -pr | grep -cxF "${lane_processes:-none}")" -ge "$slots" ]; do sleep 0.5; done

    start_job "$*" "lane_$1" "${2:-}"
    lane_processes=${lane_processes:-none}$'\n'$!
}

stop_jobs() {
    for process in $(jobs -pr); do
        kill -- "-$process" 2>/dev/null || true
    done
}

finish() {
    local status=0

    wait
    printf '\n== Summary, after %s s\n' "$SECONDS"

    for name in "${names[@]}"; do
        cat "$(result_file "$name")" || true
        passed "$name" || status=1
    done

    return "$status"
}
