# A job could fit two sectors of one group, so a wave takes at most one sector from each.
similar_sector_groups:
  - [healthcare, care, science]
  - [technology, engineering, construction, energy]
  - [finance, business, retail]
  - [law, public-service]
  - [education]
  - [media, arts, beauty]
  - [sport]
  - [hospitality]
  - [environment, animals]
