- id: hairdresser
  title: Hairdresser
  alternative_titles: [Hair stylist, Colourist]
  sector: beauty
  art: person_getting_haircut_medium_dark_skin_tone
  summary: Cut, colour and style hair so that people leave feeling like themselves.
  soc_code: '6221'
  pay:
    measure: middle_half
    low: 19408
    high: 27762
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Hairdressers and barbers
  hours:
    low: 37
    high: 40
    pattern: Salon hours, with Saturdays and a late night
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Look at a client’s photo and explain what will work on her hair.
    - time: '10:30'
      text: Mix a colour to the gram and paint it into foils.
    - time: '14:00'
      text: Shape tight curls one by one, while they are dry.
    - time: '17:30'
      text: Pin up a style that must survive a whole prom.
  skills: [creativity, communication, empathy]
  school_subjects: [Art and design, Chemistry]
  routes:
    - kind: apprenticeship
      detail: Most train as salon apprentices from 16.
    - kind: college
      detail: College salons let you practise on real clients.
  similar_career_ids: [barber, make-up-artist, beauty-therapist]
  interests:
    realistic: 5.4
    investigative: 1.54
    artistic: 3.24
    social: 3.72
    enterprising: 3.25
    conventional: 3.92
    onet_code: '39-5012.00'
  course_subject_codes: []
  apprenticeship_references: [ST0213, ST0214]

- id: barber
  title: Barber
  alternative_titles: [Men’s hairdresser]
  sector: beauty
  art: barber_pole
  summary: Give sharp cuts and shaves, and often a listening ear.
  soc_code: '6221'
  pay:
    measure: middle_half
    low: 19408
    high: 27762
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Hairdressers and barbers
  hours:
    low: 37
    high: 40
    pattern: Shop hours, busiest at weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Disinfect the clippers and open up to a queue.
    - time: '11:00'
      text: Blend a skin fade until no line shows.
    - time: '14:00'
      text: Give a hot towel shave to a man on his wedding day.
    - time: '17:00'
      text: Notice that a regular seems low, and ask how he is.
  skills: [communication, creativity, empathy]
  school_subjects: [Art and design, Business]
  routes:
    - kind: apprenticeship
      detail: The barbering professional apprenticeship is at level 2.
    - kind: college
      detail: After a barbering diploma, many rent a chair and work for themselves.
  similar_career_ids: [hairdresser, beauty-therapist, entrepreneur]
  interests:
    realistic: 5.39
    investigative: 1.0
    artistic: 2.71
    social: 3.58
    enterprising: 3.55
    conventional: 3.89
    onet_code: '39-5011.00'
  course_subject_codes: []
  apprenticeship_references: [ST1273]

- id: beauty-therapist
  title: Beauty therapist
  alternative_titles: [Beautician, Skincare specialist]
  sector: beauty
  art: lotion_bottle
  summary: Give skin and body treatments that help people to relax and feel confident.
  soc_code: '6222'
  pay:
    measure: median
    median: 24124
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Beauticians and related occupations
  hours:
    low: 37
    high: 40
    pattern: Salon or spa hours, with evenings and weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: Ask about allergies and study a client’s skin under a lamp.
    - time: '11:00'
      text: Give an hour-long facial.
    - time: '14:00'
      text: Shape and tint brows, after checking the patch test.
    - time: '16:30'
      text: Advise someone to take a rash to her GP instead of treating it.
  skills: [empathy, communication, creativity]
  school_subjects: [Biology, Art and design]
  routes:
    - kind: apprenticeship
      detail: Beauty therapy apprenticeships run at levels 2 and 3.
    - kind: college
      detail: College diplomas include anatomy as well as treatments.
  similar_career_ids: [nail-technician, massage-therapist, make-up-artist]
  interests:
    realistic: 5.48
    investigative: 2.04
    artistic: 2.95
    social: 4.18
    enterprising: 3.12
    conventional: 3.37
    onet_code: '39-5094.00'
  course_subject_codes: []
  apprenticeship_references: [ST0630, ST0211]

- id: make-up-artist
  title: Make-up artist
  alternative_titles: [MUA, Special effects make-up artist]
  sector: beauty
  art: lipstick
  summary: Transform faces for films, theatre, fashion and weddings.
  soc_code: '6222'
  pay:
    measure: varies
  hours:
    pattern: Very early calls, mostly freelance
  day:
    - time: '05:30'
      text: Lay out your kit in the trailer.
    - time: '06:30'
      text: Age an actor by 40 years with silicone and paint.
    - time: '12:00'
      text: Match a fake bruise to photographs from last week’s scene.
    - time: '19:00'
      text: Take it all off gently and wash every brush.
  skills: [creativity, communication, teamwork]
  school_subjects: [Art and design, Drama]
  routes:
    - kind: college
      detail: Take a course in media make-up and build a portfolio.
    - kind: apprenticeship
      detail: There is an apprenticeship in hair, wigs, make-up and prosthetics.
  similar_career_ids: [beauty-therapist, hairdresser, actor]
  interests:
    realistic: 4.33
    investigative: 1.37
    artistic: 6.72
    social: 3.0
    enterprising: 3.08
    conventional: 3.01
    onet_code: '39-5091.00'
  course_subject_codes: [CAH25-02-03, CAH25-01-05]
  course_title_phrases: [make-up, makeup]
  apprenticeship_references: [ST0918]

- id: nail-technician
  title: Nail technician
  alternative_titles: [Nail artist, Manicurist]
  sector: beauty
  art: nail_polish_medium_skin_tone
  summary: Care for nails and paint tiny works of art on them.
  soc_code: '6222'
  pay:
    measure: median
    median: 24124
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Beauticians and related occupations
  hours:
    pattern: Appointments, including evenings and Saturdays
  day:
    - time: '09:30'
      text: Sterilise your tools and check a client’s nails for damage.
    - time: '11:00'
      text: Sculpt ten extensions to exactly the same length.
    - time: '14:00'
      text: Paint daisies with a brush a few hairs wide.
    - time: '17:00'
      text: Photograph your best set and confirm tomorrow’s bookings.
  skills: [creativity, communication, empathy]
  school_subjects: [Art and design, Business]
  routes:
    - kind: apprenticeship
      detail: The nail services technician apprenticeship is at level 2.
    - kind: college
      detail: A college certificate lets you get insured and take your own clients.
  similar_career_ids: [beauty-therapist, make-up-artist, hairdresser]
  interests:
    realistic: 5.63
    investigative: 1.3
    artistic: 2.29
    social: 3.06
    enterprising: 2.35
    conventional: 3.67
    onet_code: '39-5092.00'
  course_subject_codes: []
  apprenticeship_references: [ST0635]

- id: massage-therapist
  title: Massage therapist
  alternative_titles: [Sports massage therapist]
  sector: beauty
  art: person_getting_massage_medium_light_skin_tone
  summary: Use your hands to ease pain and tension in other people’s muscles.
  soc_code: '3214'
  pay:
    measure: median
    median: 27888
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Complementary health associate professionals
  hours:
    pattern: Booked sessions, often self-employed
  day:
    - time: '09:00'
      text: Take a health history to make sure that massage is safe.
    - time: '10:30'
      text: Loosen the shoulders of someone who sits at a desk all day.
    - time: '14:00'
      text: Work on a runner’s calves before her marathon.
    - time: '17:00'
      text: Stretch your own hands and write up your notes.
  skills: [empathy, communication, resilience]
  school_subjects: [Biology, PE]
  routes:
    - kind: college
      detail: A level 3 massage diploma covers anatomy and supervised practice.
    - kind: apprenticeship
      detail: Spas offer the wellbeing and holistic therapist apprenticeship.
  similar_career_ids: [beauty-therapist, physiotherapist, personal-trainer]
  interests:
    realistic: 4.84
    investigative: 3.79
    artistic: 2.23
    social: 5.75
    enterprising: 2.1
    conventional: 2.66
    onet_code: '31-9011.00'
  course_subject_codes: [CAH02-06-06, CAH03-02]
  course_title_phrases: [massage, complementary]
  apprenticeship_references: [ST0685]
