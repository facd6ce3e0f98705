- id: bright-idea
  name: Bright Idea
  description: Finish a startup lesson.
  art: light_bulb
  district: startup
  rule: { activity: lesson_completed }
- id: business-brain
  name: Business Brain
  description: Finish 8 startup lessons.
  art: brain
  district: startup
  rule: { activity: lesson_completed, count: 8 }
- id: trendsetter
  name: Trendsetter
  description: Test a brand for your business.
  art: artist_palette
  district: startup
  rule: { activity: brand_tested }
- id: pitch-perfect
  name: Pitch Perfect
  description: Pitch your business to investors.
  art: megaphone
  district: startup
  rule: { activity: pitch_completed }
- id: open-for-business
  name: Open for Business
  description: Trade for 6 months.
  art: convenience_store
  district: startup
  rule: { activity: business_month_played, count: 6 }
- id: founder
  name: Founder
  description: Run a business for the full 24 months.
  art: rocket
  district: startup
  rule: { activity: business_completed }
