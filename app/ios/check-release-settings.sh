#!/bin/sh
# An Xcode build phase: stops a release build whose settings the app would refuse at launch.
[ "$CONFIGURATION" = Debug ] && exit 0
cd "$SRCROOT/.." || exit 1

require() {
  grep -Eiqs "^(export +)?$1 *= *[\"']?$2" "${ENVFILE:-.env}" && return
  echo "error: A release build needs $3. See docs/phones.md." >&2
  exit 1
}

require SERVER_URL 'https://' 'an https SERVER_URL'
require ORGANIZATION_NAME "[^\"'[:space:]]" ORGANIZATION_NAME
