# UCAS deadlines per entry year, in UK time. A deadline without a confirmed day has `approximate_date`.
- entry_year: 2027
  is_provisional: false
  deadlines:
    - {kind: early, date: 2026-10-15, time: "18:00"}
    - {kind: main, date: 2027-01-13, time: "18:00"}
- entry_year: 2028
  is_provisional: true
  deadlines:
    - {kind: early, date: 2027-10-15}
    - {kind: main, approximate_date: Mid-January 2028}
