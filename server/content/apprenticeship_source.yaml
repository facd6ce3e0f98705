name: Skills England
checked_on: 2026-12-30
