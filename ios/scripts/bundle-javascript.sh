#!/bin/bash
# Xcode build phase: embeds the Hermes bundle. Debug builds load it from Metro.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd)"
cd "$PROJECT_ROOT"

# Expo's CLI bundles with the same Metro configuration as the dev server.
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH
export BUNDLE_COMMAND=export:embed
export ENTRY_FILE="$PROJECT_ROOT/index.ts"

exec "$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
