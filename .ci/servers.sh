# Servers for the tests, on loopback only. They run as jobs of the shell that sources this file.

# Prints that many different free ports.
free_ports() {
  node --input-type=module -e "$(cat tests/support/ports.ts)
    console.log((await Promise.all(Array.from({ length: $1 }, freePort))).join(' '))"
}

# Installs a conda-forge package into .tools/, unless its program is there already.
install_tool() {
  [ -x ".tools/$1/bin/$2" ] || micromamba create -y -q -p "$PWD/.tools/$1" -c conda-forge "$1"
}

await_url() {
  curl -sf -o /dev/null --noproxy '*' --max-time 30 --retry 60 --retry-delay 1 --retry-all-errors "$1"
}

# Starts SeaweedFS with its data in the given folder, and exports TEST_S3_ENDPOINT.
start_s3() {
  local ports
  install_tool seaweedfs weed
  read -ra ports <<<"$(free_ports 8)"
  mkdir -p "$1"
  AWS_ACCESS_KEY_ID=test AWS_SECRET_ACCESS_KEY=test-secret .tools/seaweedfs/bin/weed -logtostderr \
    server -dir="$1" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port="${ports[0]}" -master.port.grpc="${ports[1]}" -master.volumeSizeLimitMB=256 \
    -volume.port="${ports[2]}" -volume.port.grpc="${ports[3]}" -volume.max=500 \
    -filer.port="${ports[4]}" -filer.port.grpc="${ports[5]}" -filer.localSocket="$1/filer.sock" \
    -s3 -s3.port="${ports[6]}" -s3.port.grpc="${ports[7]}" -s3.localSocket="$1/s3.sock" \
    -s3.ip.bind=127.0.0.1 -s3.port.iceberg=0 >"$1/log" 2>&1 &
  export TEST_S3_ENDPOINT="http://127.0.0.1:${ports[6]}"
  # It answers at once, but takes no file before its master has waited for volume servers.
  await_url "$TEST_S3_ENDPOINT/status" && await_url "http://127.0.0.1:${ports[0]}/dir/assign" ||
    { tail "$1/log" && return 1; }
}

# Starts Mailpit with its data in the given folder, and exports TEST_SMTP_URL and TEST_MAILPIT_URL.
start_smtp() {
  local ports
  install_tool mailpit mailpit
  read -ra ports <<<"$(free_ports 2)"
  mkdir -p "$1"
  .tools/mailpit/bin/mailpit --smtp "127.0.0.1:${ports[0]}" --listen "127.0.0.1:${ports[1]}" \
    --database "$1/mail.db" --max 0 --disable-version-check --smtp-disable-rdns \
    --smtp-allowed-recipients '@example\.com$' >"$1/log" 2>&1 &
  export TEST_SMTP_URL="smtp://127.0.0.1:${ports[0]}" TEST_MAILPIT_URL="http://127.0.0.1:${ports[1]}"
  await_url "$TEST_MAILPIT_URL/readyz" || { tail "$1/log" && return 1; }
}
