#!/bin/bash
# The Xcode build phase that generates the content and, for a release, embeds the bundle.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
cd "$PROJECT_ROOT"
"$NODE_BINARY" content/build.js

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" ../scripts/checkEditions.js
  "$NODE_BINARY" ../scripts/checkApiUrl.js
fi

ENTRY_FILE="$PROJECT_ROOT/index.js"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT ENTRY_FILE CLI_PATH BUNDLE_COMMAND="export:embed"
REACT_NATIVE_DIRECTORY="$(dirname "$("$NODE_BINARY" --print "require.resolve('react-native/package.json')")")"
"$REACT_NATIVE_DIRECTORY/scripts/react-native-xcode.sh"
