employer_id: tesco
title: Heatwave weekend
role: Trainee store manager
art: shopping_cart
brief: Get the right stock and the right people in place for the hottest weekend of the year.
skills: [leadership, problem_solving]
career_ids:
  - retail-manager
  - sales-assistant
  - retail-buyer
  - supply-chain-manager
  - customer-service-adviser
host:
  name: Baljit
  role: Store manager
  art: man_wearing_turban_medium_skin_tone
steps:
  - scene: The forecast says 30 degrees on Saturday. Weather changes what people buy overnight. Order too little and shelves are bare. Order too much and we throw food away.
  - read: If the pattern holds, how many will you sell at 30°C?
    chart:
      style: line
      title: Strawberries sold on past Saturdays
      unit: punnets
      points:
        - { label: 15°C, value: 80 }
        - { label: 20°C, value: 120 }
        - { label: 25°C, value: 160 }
    correct: '200'
    incorrect:
      - '170'
      - '320'
    explanation: Sales rise by 40 for every five degrees. Ordering systems do this for thousands of products, and people check that it makes sense.
  - sort: For which products is it safe to order extra?
    groups:
      Keeps if unsold:
        - Charcoal
        - Sun cream
        - Bottled water
      Wasted if unsold:
        - Bagged salad
        - Fresh burgers
    explanation: You can be bold with things that keep. Fresh food needs your most careful forecast.
  - order: Saturday, 08:00. Four jobs land at once. Put the most urgent first.
    items:
      - A spill in the main aisle
      - Frozen delivery sitting in the sun
      - A gap on the crisp shelf
      - Next month’s rota
    explanation: Safety first, then stock that will spoil, then lost sales, then anything that can wait.
  - quiz: The barbecue packs sell for £5 and cost the shop £3.50. With £1 off, how many must you sell to earn what one did before?
    correct: Three
    incorrect:
      - Two
      - Five
    explanation: Profit falls from £1.50 to 50p a pack. A small discount takes a big bite out of the margin.
  - choice: A new colleague rightly asked for ID, and the customer is shouting at her.
    best:
      text: Step in, back her and take over
      outcome: He leaves without the beer. You give her five minutes’ break and tell her that she did well.
    fair:
      text: Watch from nearby in case it gets worse
      outcome: She copes, but she feels alone and dreads her next shift.
    poor:
      text: Approve the sale to keep the queue moving
      outcome: You may have broken the law, and the team learns that you won’t support them.
  - write: Brief the afternoon team in three sentences.
    model_answer: Great morning, everyone, thank you. This afternoon the priority is keeping water and ice full, and all tills open from four. It’s hot, so swap off the trolleys every half hour and keep drinking.
    criteria:
      - One clear priority
      - Looks after the team
      - Says thanks
ending: Sales are up, the waste bin is nearly empty and the team gets the last box of lollies.
