#!/bin/bash
# Xcode build phase. A release build embeds the bundle of index.js; a debug build loads its code from Metro.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/../../node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/prepare-release.ts"
  mkdir -p "$PROJECT_DIR/build"
  export SOURCEMAP_FILE="$PROJECT_DIR/build/main.jsbundle.map"
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
