#!/bin/sh
# Xcode build phase: a release build needs an HTTPS API and allows no cleartext traffic.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

case "$API_URL" in
  https://*) ;;
  *)
    echo "error: API_URL must start with https:// in a release build, got '$API_URL'." >&2
    exit 1
    ;;
esac

/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
