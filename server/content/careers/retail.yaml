- id: sales-assistant
  title: Sales assistant
  alternative_titles: [Shop assistant, Retail assistant]
  sector: retail
  art: shopping_bags
  summary: Help shoppers to find what they need and leave glad that they came.
  soc_code: '7111'
  pay:
    measure: starter_to_experienced
    low: 19000
    high: 27000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 42
    pattern: Shifts, including weekends
    source: National Careers Service
    year: 2026
  day:
    - time: '08:30'
      text: Get the delivery onto the shelves before opening.
    - time: '11:00'
      text: Ask a few questions and recommend the cheaper headphones.
    - time: '13:30'
      text: Keep the lunchtime queue moving.
    - time: '16:00'
      text: Sort out a refund for someone with no receipt.
  skills: [communication, teamwork, empathy]
  school_subjects: [English, Maths]
  routes:
    - kind: work
      detail: Many shops hire from 16, especially before Christmas.
    - kind: apprenticeship
      detail: The retailer apprenticeship is the first rung towards management.
  similar_career_ids: [retail-manager, customer-service-adviser, visual-merchandiser]
  interests:
    realistic: 3.2
    investigative: 1.0
    artistic: 1.98
    social: 2.96
    enterprising: 6.13
    conventional: 5.17
    onet_code: '41-2031.00'
  course_subject_codes: []
  apprenticeship_references: [ST0327, FA0009]

- id: retail-manager
  title: Retail manager
  alternative_titles: [Store manager, Shop manager]
  sector: retail
  art: department_store
  summary: Lead a shop’s team and answer for everything that it sells.
  soc_code: '1150'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 42
    pattern: Shifts, busiest when others are on holiday
    source: National Careers Service
    year: 2026
  day:
    - time: '07:30'
      text: Cover for two people who have called in sick.
    - time: '10:00'
      text: See a heatwave coming and move the fans to the front.
    - time: '13:30'
      text: Coach an assistant who wants to become a supervisor.
    - time: '17:00'
      text: Find out why so much fresh food was thrown away.
  skills: [leadership, communication, problem_solving]
  school_subjects: [Business, Maths]
  routes:
    - kind: work
      detail: It is common to rise from the shop floor within a few years.
    - kind: apprenticeship
      detail: Big chains run retail manager and degree apprenticeships.
  similar_career_ids: [sales-assistant, retail-buyer, restaurant-manager]
  interests:
    realistic: 2.75
    investigative: 1.14
    artistic: 1.0
    social: 3.64
    enterprising: 7.0
    conventional: 5.61
    onet_code: '41-1011.00'
  course_subject_codes: [CAH17-01]
  course_title_phrases: [retail, business management]
  apprenticeship_references: [ST0325, ST0547]

- id: retail-buyer
  title: Retail buyer
  alternative_titles: [Fashion buyer]
  sector: retail
  art: label
  summary: Choose what a shop will sell, a year before customers see it.
  soc_code: '3551'
  pay:
    measure: starter_to_experienced
    low: 26000
    high: 50000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Office hours, with trips to suppliers
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Review what sold out and what is stuck on the rails.
    - time: '11:00'
      text: Pick 12 jumpers from 80 samples.
    - time: '14:00'
      text: Bargain with a factory over price and delivery.
    - time: '16:00'
      text: Read an inspection report on how its workers are treated.
  skills: [problem_solving, communication, creativity]
  school_subjects: [Business, Maths, Textiles]
  routes:
    - kind: apprenticeship
      detail: Start as a buying and merchandising assistant apprentice.
    - kind: university
      detail: Business and fashion buying degrees lead to head office schemes.
  similar_career_ids: [fashion-designer, supply-chain-manager, retail-manager]
  interests:
    realistic: 3.37
    investigative: 1.92
    artistic: 1.56
    social: 2.45
    enterprising: 5.23
    conventional: 5.17
    onet_code: '13-1022.00'
  course_subject_codes: [CAH17-01, CAH25-01-03]
  course_title_phrases: [buying, merchandising, retail]
  apprenticeship_references: [ST0683, ST0668]

- id: visual-merchandiser
  title: Visual merchandiser
  alternative_titles: [Window dresser, Display designer]
  sector: retail
  art: scarf
  summary: Create the windows and displays that draw people into a shop.
  soc_code: '7125'
  pay:
    measure: starter_to_experienced
    low: 23000
    high: 31000
    source: National Careers Service
    year: 2026
  hours:
    low: 36
    high: 40
    pattern: Early starts and some overnight changes
    source: National Careers Service
    year: 2026
  day:
    - time: '06:30'
      text: Strip the window before the street fills up.
    - time: '08:30'
      text: Dress five mannequins and hang 200 paper leaves.
    - time: '12:00'
      text: Watch which way shoppers turn, and move a table.
    - time: '15:00'
      text: Photograph the layout for other branches to copy.
  skills: [creativity, teamwork, problem_solving]
  school_subjects: [Art and design, Textiles, Business]
  routes:
    - kind: work
      detail: Sales assistants with a good eye are often asked to help, then promoted.
    - kind: college
      detail: An art, design or fashion retail course builds a portfolio.
  similar_career_ids: [interior-designer, retail-buyer, sales-assistant]
  interests:
    realistic: 4.45
    investigative: 1.51
    artistic: 4.7
    social: 2.19
    enterprising: 4.28
    conventional: 3.09
    onet_code: '27-1026.00'
  course_subject_codes: [CAH25-01-03, CAH17-01-03]
  course_title_phrases: [merchandising, fashion communication, fashion promotion, styling]
  apprenticeship_references: [ST0327]

- id: e-commerce-manager
  title: E-commerce manager
  alternative_titles: [Online shop manager]
  sector: retail
  art: shopping_cart
  summary: Run a shop that exists on a screen and never closes.
  soc_code: '3556'
  pay:
    measure: starter_to_experienced
    low: 25000
    high: 60000
    source: National Careers Service
    year: 2026
  hours:
    low: 40
    high: 45
    pattern: Office hours, longer during big sales
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Find the step at which people abandon their baskets.
    - time: '11:00'
      text: Test whether showing the delivery cost sooner helps.
    - time: '14:00'
      text: Put 60 new products online with clear photos.
    - time: '16:00'
      text: Warn the warehouse about Friday’s offer.
  skills: [problem_solving, leadership, creativity]
  school_subjects: [Business, Computing, Maths]
  routes:
    - kind: apprenticeship
      detail: Digital marketing apprenticeships lead into online retail teams.
    - kind: work
      detail: Running a small online shop of your own is convincing experience.
  similar_career_ids: [digital-marketer, retail-manager, web-developer]
  interests:
    realistic: 2.42
    investigative: 1.61
    artistic: 1.88
    social: 2.32
    enterprising: 5.78
    conventional: 5.97
    onet_code: '13-1199.06'
  course_subject_codes: [CAH17-01-03]
  apprenticeship_references: [ST1031, ST0481]

- id: florist
  title: Florist
  alternative_titles: [Floral designer]
  sector: retail
  art: bouquet
  summary: Arrange flowers for the happiest and saddest days of people’s lives.
  soc_code: '5443'
  pay:
    measure: median
    median: 23713
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Florists
  hours:
    low: 28
    high: 30
    pattern: Early starts and Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '06:00'
      text: Trim the delivery and get it into water in a cold shop.
    - time: '09:30'
      text: Spiral 30 stems into a bouquet in one hand.
    - time: '13:00'
      text: Design a funeral tribute in a football club’s colours.
    - time: '15:30'
      text: Build an arch of roses at a wedding venue.
  skills: [creativity, empathy, communication]
  school_subjects: [Art and design, Biology, Business]
  routes:
    - kind: apprenticeship
      detail: The florist apprenticeship is taken in a working shop.
    - kind: college
      detail: Land-based colleges teach floristry from level 2 upwards.
  similar_career_ids: [gardener, wedding-planner, visual-merchandiser]
  interests:
    realistic: 5.07
    investigative: 1.64
    artistic: 4.45
    social: 2.45
    enterprising: 3.74
    conventional: 3.88
    onet_code: '27-1023.00'
  course_subject_codes: []
  apprenticeship_references: [ST0538]

- id: butcher
  title: Butcher
  alternative_titles: [Meat cutter]
  sector: retail
  art: cut_of_meat
  summary: Prepare meat with skill and tell customers how to cook it.
  soc_code: '5431'
  pay:
    measure: middle_half
    low: 25989
    high: 32218
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Butchers
  hours:
    low: 43
    high: 45
    pattern: Early starts, including Saturdays
    source: National Careers Service
    year: 2020
  day:
    - time: '06:30'
      text: Sharpen your knives and check the cold room.
    - time: '08:00'
      text: Divide a side of beef into cuts, wasting nothing.
    - time: '11:00'
      text: Mix and link the shop’s own sausages.
    - time: '14:30'
      text: Suggest a cheaper cut that will make a better stew.
  skills: [communication, resilience, teamwork]
  school_subjects: [Food and nutrition, Biology, Maths]
  routes:
    - kind: work
      detail: Shops and supermarkets take on trainees at the counter.
    - kind: apprenticeship
      detail: The advanced butcher apprenticeship develops your knife and business skills.
  similar_career_ids: [chef, baker, farmer]
  interests:
    realistic: 6.26
    investigative: 1.41
    artistic: 1.78
    social: 1.89
    enterprising: 2.78
    conventional: 3.92
    onet_code: '51-3021.00'
  course_subject_codes: []
  apprenticeship_references: [ST0077]

- id: customer-service-adviser
  title: Customer service adviser
  alternative_titles: [Call centre agent, Customer service assistant]
  sector: retail
  art: telephone
  summary: Sort things out when a customer has a question or a problem.
  soc_code: '7219'
  pay:
    measure: starter_to_experienced
    low: 20000
    high: 30000
    source: National Careers Service
    year: 2026
  hours:
    low: 37
    high: 40
    pattern: Shifts, in a centre or from home
    source: National Careers Service
    year: 2026
  day:
    - time: '09:00'
      text: Track down a birthday present that went to the wrong town.
    - time: '11:30'
      text: Let an angry caller finish, then fix his bill.
    - time: '14:00'
      text: Handle three web chats at once.
    - time: '16:00'
      text: Report that 20 people have hit the same fault today.
  skills: [communication, empathy, resilience]
  school_subjects: [English, Business]
  routes:
    - kind: work
      detail: Employers train you and look mainly for patience and clear speech.
    - kind: apprenticeship
      detail: There are customer service apprenticeships at levels 2 and 3.
  similar_career_ids: [sales-assistant, bank-customer-adviser, admin-assistant]
  interests:
    realistic: 1.97
    investigative: 1.63
    artistic: 1.0
    social: 3.77
    enterprising: 5.08
    conventional: 6.32
    onet_code: '43-4051.00'
  course_subject_codes: []
  apprenticeship_references: [ST0072, ST0071]
