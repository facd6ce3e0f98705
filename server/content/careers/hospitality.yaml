- id: chef
  title: Chef
  alternative_titles: [Cook, Head chef]
  sector: hospitality
  art: woman_cook_medium_dark_skin_tone
  summary: Cook food that people will remember, fast and to the same standard every time.
  soc_code: '5434'
  pay:
    measure: starter_to_experienced
    low: 22000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Long shifts, with evenings and weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Check the fish delivery and send one box back.
    - time: '10:30'
      text: Chop, simmer and taste until your station is ready.
    - time: '15:30'
      text: Try out a new dish and work out its cost per plate.
    - time: '19:45'
      text: Get six different meals to one table at the same moment.
  skills: [creativity, teamwork, resilience]
  school_subjects: [Food and nutrition, Maths, Art and design]
  routes:
    - kind: apprenticeship
      detail: Start as a commis chef apprentice and learn each section of the kitchen.
    - kind: college
      detail: Professional cookery courses often run their own restaurant.
  similar_career_ids: [baker, restaurant-manager, food-scientist]
  interests:
    realistic: 4.84
    investigative: 1.68
    artistic: 2.72
    social: 2.95
    enterprising: 5.13
    conventional: 4.35
    onet_code: '35-1011.00'
  course_subject_codes: []
  apprenticeship_references: [ST0228, ST0227, FA0008]

- id: baker
  title: Baker
  alternative_titles: [Bread maker, Pastry chef]
  sector: hospitality
  art: bread
  summary: Turn flour, water and time into fresh bread before most people wake up.
  soc_code: '5432'
  pay:
    measure: median
    median: 29117
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Bakers and flour confectioners
  hours:
    low: 41
    high: 45
    pattern: Very early mornings
    source: National Careers Service
    year: 2020
  day:
    - time: '03:30'
      text: Heat the ovens and bake the loaves that rose overnight.
    - time: '05:30'
      text: Fold cold butter into dough for croissants.
    - time: '08:00'
      text: Adjust the next mix, because the day is warm.
    - time: '11:00'
      text: Shape tomorrow’s sourdough and scrub down.
  skills: [resilience, creativity, teamwork]
  school_subjects: [Food and nutrition, Maths, Chemistry]
  routes:
    - kind: apprenticeship
      detail: Craft bakeries and supermarkets both train baker apprentices.
    - kind: college
      detail: A bakery diploma explains the science behind the recipes.
  similar_career_ids: [chef, cake-decorator, food-scientist]
  interests:
    realistic: 6.29
    investigative: 1.66
    artistic: 2.39
    social: 1.73
    enterprising: 2.1
    conventional: 4.2
    onet_code: '51-3011.00'
  course_subject_codes: []
  apprenticeship_references: [ST0191, ST1349]

- id: barista
  title: Barista
  alternative_titles: [Coffee shop worker]
  sector: hospitality
  art: hot_beverage
  summary: Make excellent coffee quickly, and be a friendly part of someone’s day.
  soc_code: '9266'
  pay:
    measure: starter_to_experienced
    low: 19000
    high: 24000
    source: National Careers Service
    year: 2026
  hours:
    pattern: Early shifts and weekends
  day:
    - time: '06:30'
      text: Adjust the grinder until the first espresso tastes right.
    - time: '08:15'
      text: Keep nine orders in your head during the rush.
    - time: '11:30'
      text: Use a clean jug for a customer with a milk allergy.
    - time: '15:00'
      text: Show a new starter how to pour a heart.
  skills: [communication, teamwork, resilience]
  school_subjects: [Food and nutrition, Maths]
  routes:
    - kind: work
      detail: Cafés train you from scratch, and it is a common first job.
    - kind: apprenticeship
      detail: A catering and hospitality foundation apprenticeship covers the basics.
  similar_career_ids: [waiter, baker, sales-assistant]
  interests:
    realistic: 5.58
    investigative: 1.07
    artistic: 2.63
    social: 3.7
    enterprising: 3.24
    conventional: 3.7
    onet_code: '35-3023.01'
  course_subject_codes: []
  apprenticeship_references: [FA0008]

- id: waiter
  title: Waiter
  alternative_titles: [Waitress, Server, Front of house]
  sector: hospitality
  art: fork_and_knife
  summary: Look after diners so well that a meal becomes an occasion.
  soc_code: '9264'
  pay:
    measure: starter_to_experienced
    low: 17000
    high: 27000
    source: National Careers Service
    year: 2026
  hours:
    low: 30
    high: 42
    pattern: Evenings, weekends and holidays
    source: National Careers Service
    year: 2026
  day:
    - time: '16:30'
      text: Taste the specials so that you can describe them.
    - time: '18:00'
      text: Confirm a nut allergy with the chef in person.
    - time: '20:00'
      text: Juggle seven tables and apologise for a slow one.
    - time: '22:30'
      text: Split a bill eleven ways and reset for tomorrow.
  skills: [communication, teamwork, empathy]
  school_subjects: [English, Maths, Food and nutrition]
  routes:
    - kind: work
      detail: Most restaurants take beginners and pair them with an experienced waiter.
    - kind: apprenticeship
      detail: Hospitality apprenticeships can take you on to supervisor.
  similar_career_ids: [barista, restaurant-manager, cabin-crew]
  interests:
    realistic: 4.12
    investigative: 1.0
    artistic: 1.84
    social: 4.72
    enterprising: 4.06
    conventional: 4.95
    onet_code: '35-3031.00'
  course_subject_codes: []
  apprenticeship_references: [FA0008, ST0230]

- id: restaurant-manager
  title: Restaurant manager
  alternative_titles: [Café manager]
  sector: hospitality
  art: pizza
  summary: Keep guests happy, staff motivated and a restaurant in profit.
  soc_code: '1222'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 42
    high: 44
    pattern: Late finishes and weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '10:30'
      text: Compare last night’s takings with what was spent on food and wages.
    - time: '12:00'
      text: Brief the team on bookings and allergies.
    - time: '15:30'
      text: Interview a new waiter.
    - time: '20:00'
      text: Put a complaint right so well that the guest books again.
  skills: [leadership, communication, resilience]
  school_subjects: [Business, Food and nutrition, Maths]
  routes:
    - kind: work
      detail: Most work up from waiting tables or the kitchen.
    - kind: apprenticeship
      detail: Take the hospitality supervisor apprenticeship, then the manager one.
  similar_career_ids: [chef, hotel-manager, waiter]
  interests:
    realistic: 4.16
    investigative: 1.96
    artistic: 1.63
    social: 3.53
    enterprising: 5.97
    conventional: 5.06
    onet_code: '11-9051.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [hospitality, culinary]
  apprenticeship_references: [ST0230, ST0229]

- id: hotel-manager
  title: Hotel manager
  alternative_titles: [Hospitality manager]
  sector: hospitality
  art: hotel
  summary: Run a building where hundreds of guests sleep, eat and celebrate.
  soc_code: '1221'
  pay:
    measure: starter_to_experienced
    low: 30000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Shifts, including weekends and holidays
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Walk from the kitchens to the top floor, noticing everything.
    - time: '10:00'
      text: Set room prices for the weekend of a big concert.
    - time: '14:00'
      text: Move 12 guests after a pipe bursts.
    - time: '17:00'
      text: Thank the housekeepers, who were named in a review.
  skills: [leadership, communication, problem_solving]
  school_subjects: [Business, Languages, Maths]
  routes:
    - kind: university
      detail: Hospitality management degrees usually include a paid year in a hotel.
    - kind: apprenticeship
      detail: You can start on reception or in housekeeping and rise through apprenticeships.
  similar_career_ids: [restaurant-manager, events-manager, travel-agent]
  interests:
    realistic: 2.69
    investigative: 1.1
    artistic: 1.43
    social: 4.31
    enterprising: 6.21
    conventional: 5.22
    onet_code: '11-9081.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [hospitality, hotel]
  apprenticeship_references: [ST1420, ST0229]

- id: events-manager
  title: Events manager
  alternative_titles: [Event planner, Festival organiser]
  sector: hospitality
  art: party_popper
  summary: Plan festivals, conferences and launches, down to the last minute and socket.
  soc_code: '3557'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 39
    pattern: Office hours while planning, very long days at events
    source: National Careers Service
    year: 2026
  day:
    - time: '06:00'
      text: Direct the lorries as the stage and stalls arrive.
    - time: '09:00'
      text: Go through the crowd safety plan with the stewards.
    - time: '14:00'
      text: A speaker is stuck on a train, so you swap the running order.
    - time: '21:00'
      text: See the last guest out and start packing down.
  skills: [leadership, problem_solving, teamwork]
  school_subjects: [Business, English, Drama]
  routes:
    - kind: apprenticeship
      detail: The event co-ordinator apprenticeship is at level 3.
    - kind: university
      detail: An events management degree works best with plenty of volunteering.
  similar_career_ids: [wedding-planner, stage-manager, project-manager]
  interests:
    realistic: 1.0
    investigative: 1.56
    artistic: 2.49
    social: 4.56
    enterprising: 7.0
    conventional: 4.96
    onet_code: '13-1121.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [event, events]
  apprenticeship_references: [ST0168]

- id: wedding-planner
  title: Wedding planner
  alternative_titles: [Wedding coordinator]
  sector: hospitality
  art: wedding
  summary: Organise one of the biggest days of a couple’s life.
  soc_code: '3557'
  pay:
    measure: middle_half
    low: 27554
    high: 41072
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Events managers and organisers
  hours:
    pattern: Most summer weekends
  day:
    - time: '08:00'
      text: Confirm arrival times with 14 suppliers.
    - time: '11:00'
      text: Sew a button back on the groom.
    - time: '14:30'
      text: Move the photographs indoors just before the rain.
    - time: '19:00'
      text: Cue the band for the first dance.
  skills: [communication, creativity, problem_solving]
  school_subjects: [Business, Art and design]
  routes:
    - kind: work
      detail: Hotels and venues hire wedding assistants, and some later set up alone.
    - kind: apprenticeship
      detail: An events apprenticeship teaches budgets, contracts and schedules.
  similar_career_ids: [events-manager, florist, cake-decorator]
  interests:
    realistic: 1.0
    investigative: 1.56
    artistic: 2.49
    social: 4.56
    enterprising: 7.0
    conventional: 4.96
    onet_code: '13-1121.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [event, events]
  apprenticeship_references: [ST0168]

- id: travel-agent
  title: Travel agent
  alternative_titles: [Travel consultant]
  sector: hospitality
  art: beach_with_umbrella
  summary: Put together trips that fit people’s dreams and their budgets.
  soc_code: '6212'
  pay:
    measure: middle_half
    low: 25357
    high: 37527
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Travel agents
  hours:
    low: 37
    high: 40
    pattern: Shop hours, including Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '09:15'
      text: Find a resort that suits both a toddler and a grandad.
    - time: '11:30'
      text: Link flights and trains for three weeks in Japan.
    - time: '14:00'
      text: Notice that a customer’s passport will expire too soon.
    - time: '16:30'
      text: Rebook a family stranded by a cancelled flight.
  skills: [communication, problem_solving, empathy]
  school_subjects: [Geography, Languages, Business]
  routes:
    - kind: apprenticeship
      detail: Travel companies offer the travel consultant apprenticeship.
    - kind: college
      detail: A travel and tourism course is a good base.
  similar_career_ids: [tour-guide, cabin-crew, hotel-manager]
  interests:
    realistic: 1.15
    investigative: 1.51
    artistic: 1.9
    social: 4.31
    enterprising: 5.78
    conventional: 5.77
    onet_code: '41-3041.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [tourism, travel]
  apprenticeship_references: [ST0340]

- id: tour-guide
  title: Tour guide
  alternative_titles: [Tourist guide]
  sector: hospitality
  art: castle
  summary: Bring a place to life for people who are seeing it for the first time.
  soc_code: '6219'
  pay:
    measure: median
    median: 26656
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Leisure and travel service occupations n.e.c.
  hours:
    pattern: Seasonal, with weekends
  day:
    - time: '08:45'
      text: Check which streets are closed and rethink your route.
    - time: '10:00'
      text: Hold 25 people spellbound with the story of a siege.
    - time: '13:30'
      text: Count heads, and go back for two in the gift shop.
    - time: '19:30'
      text: Light a lantern for the ghost walk.
  skills: [communication, creativity, leadership]
  school_subjects: [History, Languages, Drama]
  routes:
    - kind: work
      detail: Castles, stadiums and tour companies train their own guides.
    - kind: training
      detail: The Blue Badge is the top guiding qualification and takes up to two years.
  similar_career_ids: [travel-agent, museum-curator, actor]
  interests:
    realistic: 3.33
    investigative: 2.4
    artistic: 3.46
    social: 5.35
    enterprising: 3.64
    conventional: 2.85
    onet_code: '39-7011.00'
  course_subject_codes: [CAH17-01-06]
  course_title_phrases: [tourism]
  apprenticeship_references: []

- id: cake-decorator
  title: Cake decorator
  alternative_titles: [Cake designer, Cake maker]
  sector: hospitality
  art: birthday_cake
  summary: Make cakes that look almost too good to cut.
  soc_code: '5432'
  pay:
    measure: median
    median: 29117
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Bakers and flour confectioners
  hours:
    low: 41
    high: 43
    pattern: Busiest just before weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '07:30'
      text: Level, fill and stack three tiers, with rods to hold them up.
    - time: '10:00'
      text: Shape 40 sugar roses, petal by petal.
    - time: '14:00'
      text: Sketch a dinosaur cake for a very exact five-year-old.
    - time: '16:00'
      text: Drive a wedding cake to its venue, slowly.
  skills: [creativity, communication, problem_solving]
  school_subjects: [Food and nutrition, Art and design]
  routes:
    - kind: college
      detail: Patisserie and sugarcraft courses teach the techniques.
    - kind: apprenticeship
      detail: Baker and pastry chef apprenticeships both include decorating.
  similar_career_ids: [baker, chef, wedding-planner]
  interests:
    realistic: 6.29
    investigative: 1.66
    artistic: 2.39
    social: 1.73
    enterprising: 2.1
    conventional: 4.2
    onet_code: '51-3011.00'
  course_subject_codes: []
  apprenticeship_references: [ST0929, ST0191]
