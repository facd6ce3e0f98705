- id: course-scout
  name: Course Scout
  description: Explore 10 university courses.
  art: books
  district: university
  rule: { activity: course_explored, count: 10 }
- id: weighing-up
  name: Weighing Up
  description: Compare courses 3 times.
  art: balance_scale
  district: university
  rule: { activity: courses_compared, count: 3 }
- id: good-taste
  name: Good Taste
  description: Finish 3 days of course tasters.
  art: test_tube
  district: university
  rule: { activity: taster_day_completed, count: 3 }
- id: fresher
  name: Fresher
  description: Finish a whole taster week.
  art: graduation_cap
  district: university
  rule: { activity: taster_completed }
- id: day-tripper
  name: Day Tripper
  description: Book 2 open days.
  art: bus
  district: university
  rule: { activity: open_day_booked, count: 2 }
- id: wordsmith
  name: Wordsmith
  description: Tick off 5 items on your statement checklist.
  art: fountain_pen
  district: university
  rule: { activity: statement_rubric_item, count: 5 }
