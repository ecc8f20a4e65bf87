#!/bin/bash
# Xcode build phase: adds the URL scheme on which Google's consent screen
# returns to the app. The scheme is GOOGLE_IOS_CLIENT_ID with its parts
# reversed, and Google's SDK crashes when it is missing.
set -e

env_file="$SRCROOT/../${ENVFILE:-.env}"
if [[ -f "$env_file" ]]; then
  source "$env_file"
fi

if [[ -z "$GOOGLE_IOS_CLIENT_ID" ]]; then
  echo "warning: GOOGLE_IOS_CLIENT_ID is not set, so this build has no Google Drive backup."
  exit 0
fi

suffix=.apps.googleusercontent.com
if [[ "$GOOGLE_IOS_CLIENT_ID" != *"$suffix" ]]; then
  echo "error: expected GOOGLE_IOS_CLIENT_ID to end with $suffix, received $GOOGLE_IOS_CLIENT_ID" >&2
  exit 1
fi

url_scheme="com.googleusercontent.apps.${GOOGLE_IOS_CLIENT_ID%"$suffix"}"
plutil -replace CFBundleURLTypes \
  -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
