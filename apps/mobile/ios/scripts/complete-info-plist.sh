#!/bin/bash
# Xcode build phase. Adds the values that depend on the configuration or on .env to the built Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  # Metro and the dev API use cleartext HTTP on the local network.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development servers.' "$info_plist"
  exit
fi

settings_file="$PROJECT_DIR/../generated/settings.json"
google_url_scheme=$(plutil -extract googleUrlScheme raw -o - "$settings_file")
bugsnag_api_key=$(plutil -extract bugsnagApiKey raw -o - "$settings_file")
plutil -replace CFBundleURLTypes.0.CFBundleURLSchemes -json "[\"viewingnotes\", \"$google_url_scheme\"]" "$info_plist"
plutil -replace bugsnag -json "{\"apiKey\": \"$bugsnag_api_key\"}" "$info_plist"
