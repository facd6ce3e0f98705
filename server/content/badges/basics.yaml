- id: on-a-roll
  name: On a Roll
  description: Play three days in a row.
  art: fire
  rule: { streak: 3 }
- id: full-week
  name: Full Week
  description: Play seven days in a row.
  art: spiral_calendar
  rule: { streak: 7 }
- id: lift-off
  name: Lift-off
  description: Reach level 3.
  art: small_airplane
  rule: { level: 3 }
- id: rising-star
  name: Rising Star
  description: Reach level 5.
  art: glowing_star
  rule: { level: 5 }
- id: isles-legend
  name: Isles Legend
  description: Reach level 10.
  art: crown
  rule: { level: 10 }
- id: new-best-friend
  name: New Best Friend
  description: Adopt a pet.
  art: paw_prints
  rule: { activity: pet_adopted }
- id: head-chef
  name: Head Chef
  description: Feed your pet on 10 different days.
  art: bowl_with_spoon
  rule: { activity: pet_fed, count: 10 }
- id: interior-designer
  name: Interior Designer
  description: Buy 5 decorations for your dorm.
  art: paintbrush
  rule: { activity: decoration_bought, count: 5 }
- id: quest-hunter
  name: Quest Hunter
  description: Claim 10 quest rewards.
  art: world_map
  rule: { activity: quest_claimed, count: 10 }
