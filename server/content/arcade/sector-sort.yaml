# A job could fit two sectors of one group, so a wave takes at most one sector from each.
# Science, transport and energy overlap several groups and are left out.
similar_sector_groups:
  - [healthcare, care]
  - [technology, engineering, construction]
  - [finance, business]
  - [retail, hospitality]
  - [law, public-service]
  - [education, sport]
  - [media, arts, beauty]
  - [environment, animals]
