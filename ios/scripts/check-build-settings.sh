#!/bin/sh
# An Xcode build phase. Unlike a scheme pre-action, it can stop the build.
fail_build() {
  echo "error: $1" >&2
  exit 1
}

# Without the file, react-native-config falls back to .env and compiles the server's settings into the app.
[ -f "$SRCROOT/../.env.native" ] || fail_build ".env.native is missing. Copy .env.native.example to .env.native."

if [ "$CONFIGURATION" = Release ]; then
  case "$API_BASE_URL" in
    https://*) ;;
    *) fail_build "API_BASE_URL must use https in a release, received $API_BASE_URL" ;;
  esac
  [ -z "$ENTRY_FILE" ] || fail_build "ENTRY_FILE must be unset in a release, received $ENTRY_FILE"
fi
