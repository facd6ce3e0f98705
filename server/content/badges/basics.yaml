- id: first-steps
  name: First Steps
  description: Explore your first career.
  art: compass
  rule: { activity: career_explored, count: 1 }
- id: on-a-roll
  name: On a Roll
  description: Play three days in a row.
  art: fire
  rule: { streak: 3 }
- id: rising-star
  name: Rising Star
  description: Reach level 5.
  art: glowing_star
  rule: { level: 5 }
