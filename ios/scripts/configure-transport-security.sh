#!/bin/sh
# An Xcode build phase. Only a debug build may use cleartext, and only on the local network.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! (cd "$SRCROOT/.." && grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"); then
  echo "error: A release build needs an https API_URL in ${ENVFILE:-.env}." >&2
  exit 1
fi
