#!/bin/bash
# An Xcode build phase: writes the settings that depend on the build into the built Info.plist.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

maps_api_key="$("$NODE_BINARY" "$SRCROOT/../scripts/printMapsApiKey.js")"
plutil -replace GoogleMapsApiKey -string "$maps_api_key" "$info_plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use cleartext HTTP on the local network.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
else
  "$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseEnvironment.js"
fi
