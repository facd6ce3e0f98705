- id: green-shoots
  name: Green Shoots
  description: Grow any skill to level 2.
  art: seedling
  district: skills
  rule: { skill_level: 2 }
- id: in-bloom
  name: In Bloom
  description: Grow any skill to level 5.
  art: sunflower
  district: skills
  rule: { skill_level: 5 }
- id: mighty-oak
  name: Mighty Oak
  description: Grow any skill to level 10.
  art: deciduous_tree
  district: skills
  rule: { skill_level: 10 }
- id: kind-heart
  name: Kind Heart
  description: Grow Empathy to level 3.
  art: sparkling_heart
  district: skills
  rule: { skill_level: 3, skill: empathy }
- id: real-deal
  name: Real Deal
  description: Add 3 entries of your own to your passport.
  art: blue_book
  district: skills
  rule: { activity: passport_entry_added, count: 3 }
- id: time-traveller
  name: Time Traveller
  description: Get a letter from your future self.
  art: love_letter
  district: skills
  rule: { activity: letter_written }
