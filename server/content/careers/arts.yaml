- id: actor
  title: Actor
  alternative_titles: [Actress, Voice actor, Performer]
  sector: arts
  art: performing_arts
  summary: Become someone else on stage or screen. Expect gaps between parts.
  soc_code: '3413'
  pay:
    measure: varies
  hours:
    pattern: Evenings, tours and spells without acting work
  day:
    - time: '09:00'
      text: Record an audition on your phone against a blank wall.
    - time: '11:00'
      text: Rehearse a stage fight in slow motion.
    - time: '15:00'
      text: Learn tomorrow’s lines on the bus.
    - time: '19:30'
      text: Walk on and make the fortieth performance feel like the first.
  skills: [creativity, resilience, empathy]
  school_subjects: [Drama, English, Music]
  routes:
    - kind: university
      detail: Drama schools choose by audition, and their final shows are watched by agents.
    - kind: work
      detail: Youth theatre, student films and fringe shows build experience.
  similar_career_ids: [dancer, tv-presenter, stage-manager]
  interests:
    realistic: 2.29
    investigative: 2.16
    artistic: 7.0
    social: 4.08
    enterprising: 4.0
    conventional: 1.81
    onet_code: '27-2011.00'
  course_subject_codes: [CAH25-02-03]
  course_title_phrases: [acting, drama, performing arts, musical theatre]
  apprenticeship_references: []

- id: musician
  title: Musician
  alternative_titles: [Singer, Rapper, Songwriter, Band member]
  sector: arts
  art: guitar
  summary: Play, sing or write music, usually earning from several kinds of work at once.
  soc_code: '3415'
  pay:
    measure: varies
  hours:
    pattern: Evenings and weekends, with travel
  day:
    - time: '09:30'
      text: Practise the hard passage slowly, 20 times.
    - time: '12:00'
      text: Record a part for someone else’s track.
    - time: '16:00'
      text: Teach two pupils, which pays the rent.
    - time: '21:00'
      text: Play to 150 people and sell T-shirts afterwards.
  skills: [creativity, resilience, teamwork]
  school_subjects: [Music, Music technology]
  routes:
    - kind: university
      detail: Conservatoires and music colleges select by audition.
    - kind: work
      detail: Many build a following through local gigs and their own releases.
  similar_career_ids: [music-producer, music-teacher, sound-engineer]
  interests:
    realistic: 2.87
    investigative: 1.53
    artistic: 6.66
    social: 3.41
    enterprising: 3.42
    conventional: 2.17
    onet_code: '27-2042.00'
  course_subject_codes: [CAH25-02-02]
  apprenticeship_references: []

- id: music-producer
  title: Music producer
  alternative_titles: [Record producer, DJ, Beatmaker]
  sector: arts
  art: headphone
  summary: Take a rough song and turn it into a finished record.
  soc_code: '3416'
  pay:
    measure: varies
  hours:
    pattern: Studio sessions that often run late
  day:
    - time: '11:00'
      text: Listen to a singer’s voice note and hear what it could become.
    - time: '13:00'
      text: Build a beat and a bass line around it.
    - time: '16:00'
      text: Coax out a better vocal on take nine.
    - time: '20:00'
      text: Test the mix on big speakers and on a cheap phone.
  skills: [creativity, communication, teamwork]
  school_subjects: [Music technology, Music]
  routes:
    - kind: training
      detail: Most learn by making tracks at home and working with local artists.
    - kind: college
      detail: Music production courses give you studio time.
  similar_career_ids: [musician, sound-engineer, content-creator]
  interests:
    realistic: 2.07
    investigative: 2.28
    artistic: 7.0
    social: 3.04
    enterprising: 4.82
    conventional: 2.63
    onet_code: '27-2041.00'
  course_subject_codes: [CAH25-02-02, CAH10-03-06]
  course_title_phrases: [production, technology]
  apprenticeship_references: []

- id: dancer
  title: Dancer
  alternative_titles: [Ballet dancer, Choreographer]
  sector: arts
  art: man_dancing_medium_dark_skin_tone
  summary: Tell stories with your body, training as hard as any athlete.
  soc_code: '3414'
  pay:
    measure: varies
  hours:
    pattern: Daytime rehearsals and evening shows
  day:
    - time: '09:30'
      text: Take the daily class, however experienced you are.
    - time: '11:30'
      text: Learn two minutes of new choreography by watching.
    - time: '15:00'
      text: See the physio about a sore ankle.
    - time: '19:30'
      text: Perform, with a 40-second costume change in the wings.
  skills: [resilience, creativity, teamwork]
  school_subjects: [Dance, PE, Music]
  routes:
    - kind: university
      detail: Vocational dance schools audition at 16 or 18, usually after years of classes.
    - kind: work
      detail: Street and commercial dancers often come up through crews and open auditions.
  similar_career_ids: [actor, athlete, personal-trainer]
  interests:
    realistic: 4.83
    investigative: 1.43
    artistic: 6.39
    social: 3.65
    enterprising: 3.18
    conventional: 1.61
    onet_code: '27-2031.00'
  course_subject_codes: [CAH25-02-04]
  apprenticeship_references: []

- id: artist
  title: Artist
  alternative_titles: [Painter, Sculptor, Fine artist]
  sector: arts
  art: artist_palette
  summary: Make original work that helps people to see things differently.
  soc_code: '3411'
  pay:
    measure: varies
  hours:
    pattern: Self-employed, often alongside teaching
  day:
    - time: '09:00'
      text: Paint over yesterday’s sky and start it again.
    - time: '12:30'
      text: Apply for a commission to make a hospital mural.
    - time: '15:00'
      text: Wrap a sold canvas for the courier.
    - time: '18:30'
      text: Talk about your work at a gallery opening.
  skills: [creativity, resilience, communication]
  school_subjects: [Art and design, Photography, History]
  routes:
    - kind: college
      detail: An art foundation course lets you try many materials and build a portfolio.
    - kind: university
      detail: A fine art degree gives you a studio, critics and a first exhibition.
  similar_career_ids: [illustrator, photographer, museum-curator]
  interests:
    realistic: 4.05
    investigative: 2.68
    artistic: 7.0
    social: 2.28
    enterprising: 2.37
    conventional: 2.34
    onet_code: '27-1013.00'
  course_subject_codes: [CAH25-01-02]
  apprenticeship_references: [ST0916]

- id: illustrator
  title: Illustrator
  alternative_titles: [Comic artist, Concept artist]
  sector: arts
  art: black_nib
  summary: Draw the pictures for books, games and packaging.
  soc_code: '3411'
  pay:
    measure: varies
  hours:
    pattern: Freelance, working to deadlines
  day:
    - time: '09:00'
      text: Read a picture book text and doodle 20 versions of its badger.
    - time: '11:30'
      text: Send rough layouts to the publisher.
    - time: '14:00'
      text: Colour a finished page on your tablet.
    - time: '17:00'
      text: Agree a fee, and exactly how your drawing may be used.
  skills: [creativity, communication, resilience]
  school_subjects: [Art and design, English]
  routes:
    - kind: university
      detail: An illustration degree helps you to find a style of your own.
    - kind: training
      detail: Clients hire from a portfolio, so self-taught illustrators can succeed too.
  similar_career_ids: [artist, animator, graphic-designer]
  interests:
    realistic: 4.05
    investigative: 2.68
    artistic: 7.0
    social: 2.28
    enterprising: 2.37
    conventional: 2.34
    onet_code: '27-1013.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [illustration]
  apprenticeship_references: []

- id: graphic-designer
  title: Graphic designer
  alternative_titles: [Brand designer, Logo designer]
  sector: arts
  art: framed_picture
  summary: Use type, colour and images to get a message across at a glance.
  soc_code: '2142'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 40000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Studio hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:30'
      text: Ask a café owner what makes her place different.
    - time: '11:00'
      text: Fill three pages with logo ideas.
    - time: '14:00'
      text: Test the best on a cup, a sign and a tiny app icon.
    - time: '16:30'
      text: Check the printer’s proof for colour and spelling.
  skills: [creativity, communication, problem_solving]
  school_subjects: [Art and design, Media studies, Computing]
  routes:
    - kind: university
      detail: A graphic design degree ends with a portfolio to show studios.
    - kind: college
      detail: A college design diploma can lead to a junior job or further study.
  similar_career_ids: [illustrator, ux-designer, copywriter]
  interests:
    realistic: 3.38
    investigative: 2.86
    artistic: 7.0
    social: 2.16
    enterprising: 3.43
    conventional: 3.92
    onet_code: '27-1024.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [graphic, graphics, visual communication]
  apprenticeship_references: [ST0625]

- id: photographer
  title: Photographer
  alternative_titles: [Wedding photographer, Wildlife photographer]
  sector: arts
  art: camera_with_flash
  summary: Catch the moment, whether it is a wedding, a goal or a plate of food.
  soc_code: '3417'
  pay:
    measure: median
    median: 32643
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Photographers, audio-visual and broadcasting equipment operators
  hours:
    pattern: Irregular, with many weekends
  day:
    - time: '08:00'
      text: Set up lights for a restaurant’s new menu.
    - time: '11:30'
      text: Get a laugh out of a chef who hates having his picture taken.
    - time: '14:00'
      text: Cut 600 frames down to 25 and edit them.
    - time: '17:00'
      text: Reply to enquiries and chase an unpaid bill.
  skills: [creativity, communication, empathy]
  school_subjects: [Photography, Art and design, Business]
  routes:
    - kind: work
      detail: Assisting an established photographer teaches both lighting and business.
    - kind: apprenticeship
      detail: There is a level 4 photographer apprenticeship.
  similar_career_ids: [camera-operator, artist, journalist]
  interests:
    realistic: 5.54
    investigative: 2.18
    artistic: 5.28
    social: 1.94
    enterprising: 2.28
    conventional: 3.35
    onet_code: '27-4021.00'
  course_subject_codes: [CAH25-01-04]
  course_title_phrases: [photography]
  apprenticeship_references: [ST1388]

- id: fashion-designer
  title: Fashion designer
  alternative_titles: [Clothes designer, Costume designer]
  sector: arts
  art: dress
  summary: Design the clothes that people will want to wear next year.
  soc_code: '3422'
  pay:
    measure: median
    median: 36848
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Clothing, fashion and accessories designers
  hours:
    pattern: Studio hours, much longer before a collection
  day:
    - time: '09:00'
      text: Pin up colours and fabrics for next winter.
    - time: '11:00'
      text: Draw a jacket with measurements for every seam.
    - time: '14:00'
      text: Fit the sample on a model and move a pocket.
    - time: '16:30'
      text: Swap a zip to bring the cost down.
  skills: [creativity, resilience, communication]
  school_subjects: [Textiles, Art and design, Business]
  routes:
    - kind: university
      detail: Fashion degrees ask for a portfolio and often include a placement.
    - kind: apprenticeship
      detail: Pattern cutter and garment maker apprenticeships teach how clothes are built.
  similar_career_ids: [retail-buyer, jewellery-maker, product-designer]
  interests:
    realistic: 4.34
    investigative: 2.17
    artistic: 7.0
    social: 2.35
    enterprising: 3.96
    conventional: 2.94
    onet_code: '27-1022.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [fashion design, fashion and textiles]
  apprenticeship_references: [ST0541, ST0846]

- id: interior-designer
  title: Interior designer
  alternative_titles: [Interior architect]
  sector: arts
  art: chair
  summary: Plan rooms that work well and feel right.
  soc_code: '3421'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 45000
    source: National Careers Service
    year: 2026
  hours:
    pattern: Weekdays, with client visits
  day:
    - time: '09:00'
      text: Measure an empty shop that will become a dentist’s.
    - time: '11:00'
      text: Lay out a waiting room that calms people down.
    - time: '14:00'
      text: Show the client samples of flooring, fabric and lights.
    - time: '16:30'
      text: Find another tile when the chosen one sells out.
  skills: [creativity, communication, empathy]
  school_subjects: [Art and design, Design and technology, Maths]
  routes:
    - kind: university
      detail: An interior design degree covers drawing, materials and building rules.
    - kind: work
      detail: Some start in a kitchen or furniture showroom and learn design software there.
  similar_career_ids: [architect, furniture-maker, visual-merchandiser]
  interests:
    realistic: 4.12
    investigative: 3.07
    artistic: 5.56
    social: 2.68
    enterprising: 3.7
    conventional: 3.82
    onet_code: '27-1025.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [interior]
  apprenticeship_references: [ST0654]

- id: product-designer
  title: Product designer
  alternative_titles: [Industrial designer, Inventor, Toy designer]
  sector: arts
  art: straight_ruler
  summary: Design everyday objects so that they are easier and nicer to use.
  soc_code: '3429'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 46000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 42
    pattern: Studio and workshop hours
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Watch people with arthritis struggle to lift a kettle.
    - time: '11:00'
      text: Carve five handle shapes out of foam.
    - time: '14:00'
      text: Model the best one on screen and print it.
    - time: '16:30'
      text: Change the design so that it can be taken apart for repair.
  skills: [creativity, problem_solving, empathy]
  school_subjects: [Design and technology, Art and design, Physics]
  routes:
    - kind: university
      detail: Product design degrees range from artistic to very technical.
    - kind: apprenticeship
      detail: The product design and development apprenticeship takes the engineering route.
  similar_career_ids: [mechanical-engineer, ux-designer, furniture-maker]
  interests:
    realistic: 4.62
    investigative: 4.06
    artistic: 5.54
    social: 1.84
    enterprising: 3.7
    conventional: 3.47
    onet_code: '27-1021.00'
  course_subject_codes: [CAH25-01-03, CAH10-01-03]
  course_title_phrases: [product, industrial design]
  apprenticeship_references: [ST0027, ST1371]

- id: stage-manager
  title: Stage manager
  alternative_titles: [Theatre technician, Backstage crew]
  sector: arts
  art: admission_tickets
  summary: Run everything backstage so that a live show happens on cue.
  soc_code: '3416'
  pay:
    measure: varies
  hours:
    pattern: Afternoons, evenings and weekends
  day:
    - time: '13:00'
      text: Rehearse an understudy who is going on tonight.
    - time: '17:00'
      text: Check that 90 props are exactly where they should be.
    - time: '19:30'
      text: Call each light, sound and scene change over the headset.
    - time: '22:15'
      text: Write the show report, including the door that stuck.
  skills: [leadership, teamwork, resilience]
  school_subjects: [Drama, English, Design and technology]
  routes:
    - kind: university
      detail: Drama schools teach stage management as a practical degree.
    - kind: work
      detail: Join a theatre’s casual crew and work up to assistant stage manager.
  similar_career_ids: [actor, sound-engineer, events-manager]
  interests:
    realistic: 2.13
    investigative: 2.24
    artistic: 6.14
    social: 3.12
    enterprising: 5.78
    conventional: 3.56
    onet_code: '27-2012.00'
  course_subject_codes: [CAH25-02-03]
  course_title_phrases: [stage management, technical theatre, theatre production, production arts]
  apprenticeship_references: [ST1297]

- id: museum-curator
  title: Museum curator
  alternative_titles: [Gallery curator, Historian]
  sector: arts
  art: t_rex
  summary: Look after a collection and choose the stories that it tells.
  soc_code: '2472'
  pay:
    measure: median
    median: 34237
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Archivists, conservators and curators
  hours:
    low: 38
    high: 40
    pattern: Weekdays, with some openings and weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Examine a box of wartime letters that a family has offered.
    - time: '11:00'
      text: Research how a carving came to the museum, and whether it should go back.
    - time: '14:00'
      text: Explain a whole empire in a 50-word label.
    - time: '16:00'
      text: Ease a fragile dress into its case.
  skills: [communication, creativity, problem_solving]
  school_subjects: [History, Art and design, Languages]
  routes:
    - kind: university
      detail: A degree in a related subject is often followed by museum studies.
    - kind: apprenticeship
      detail: The collections technician apprenticeship is a hands-on way in.
  similar_career_ids: [archaeologist, librarian, artist]
  interests:
    realistic: 2.47
    investigative: 3.43
    artistic: 2.98
    social: 3.82
    enterprising: 3.84
    conventional: 5.36
    onet_code: '25-4012.00'
  course_subject_codes: [CAH20-01]
  apprenticeship_references: [ST1469, ST0782]

- id: jewellery-maker
  title: Jewellery maker
  alternative_titles: [Jeweller, Goldsmith, Silversmith]
  sector: arts
  art: ring
  summary: Turn precious metal and stones into things that people keep for life.
  soc_code: '5449'
  pay:
    measure: varies
  hours:
    pattern: Workshop hours, often self-employed
  day:
    - time: '09:00'
      text: Sketch a ring to be made from a grandmother’s brooch.
    - time: '10:30'
      text: Saw, bend and solder the gold band.
    - time: '14:00'
      text: Set a tiny sapphire under a magnifier.
    - time: '16:30'
      text: Polish it, and sweep up the dust, which is worth money.
  skills: [creativity, problem_solving, resilience]
  school_subjects: [Art and design, Design and technology]
  routes:
    - kind: apprenticeship
      detail: The jewellery and silversmithing apprenticeship puts you beside an experienced maker.
    - kind: university
      detail: Jewellery design degrees combine bench skills with design.
  similar_career_ids: [fashion-designer, furniture-maker, artist]
  interests:
    realistic: 6.59
    investigative: 2.6
    artistic: 3.7
    social: 1.03
    enterprising: 1.51
    conventional: 3.35
    onet_code: '51-9071.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [jewellery, silversmithing]
  apprenticeship_references: [ST0439, ST0395]

- id: furniture-maker
  title: Furniture maker
  alternative_titles: [Cabinet maker, Woodworker]
  sector: arts
  art: wood
  summary: Build tables, chairs and cabinets that can outlast their owners.
  soc_code: '5442'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 32000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 44
    pattern: Workshop hours
    source: National Careers Service
    year: 2026
  day:
    - time: '08:00'
      text: Choose oak boards whose grain will flow across a table top.
    - time: '10:00'
      text: Cut dovetail joints for a drawer by hand.
    - time: '13:30'
      text: Glue and clamp the frame before the glue grabs.
    - time: '16:00'
      text: Rub in the first coat of oil and see the colour appear.
  skills: [creativity, problem_solving, resilience]
  school_subjects: [Design and technology, Art and design, Maths]
  routes:
    - kind: apprenticeship
      detail: Bespoke furniture maker apprentices learn both hand and machine work.
    - kind: college
      detail: Colleges offer furniture making diplomas.
  similar_career_ids: [carpenter, product-designer, interior-designer]
  interests:
    realistic: 7.0
    investigative: 2.05
    artistic: 2.5
    social: 1.11
    enterprising: 1.23
    conventional: 3.38
    onet_code: '51-7011.00'
  course_subject_codes: [CAH25-01-03]
  course_title_phrases: [furniture]
  apprenticeship_references: [ST0639, ST0982]
