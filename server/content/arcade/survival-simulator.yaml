# tax_rates are facts: check them each April. Every cost is an example made up for the game, in pounds a month.
# A negative cost is income. wellbeing is added to a meter that runs from 0 to 100.
tax_rates:
  tax_year: 2026 to 2027
  region: England, Wales and Northern Ireland
  source: HM Revenue and Customs
  income_tax_bands:
    - {threshold: 12570, rate: 0.2}
    - {threshold: 50270, rate: 0.4}
  national_insurance_bands:
    - {threshold: 12570, rate: 0.08}
    - {threshold: 50270, rate: 0.02}
monthly_bills: 420
homes:
  - {label: 'Box room, far away', cost: 620, wellbeing: -7, art: bus_stop}
  - {label: House share, cost: 780, wellbeing: -2, art: houses}
  - {label: Your own studio flat, cost: 960, wellbeing: 5, art: cityscape}
lifestyles:
  - {label: Noodles at home, cost: 220, wellbeing: -10, art: steaming_bowl}
  - {label: Cooking and clubs, cost: 380, wellbeing: 4, art: shallow_pan_of_food}
  - {label: Takeaways and trips, cost: 640, wellbeing: 13, art: roller_coaster}
surprises:
  - art: mobile_phone
    text: Your phone slips out of your pocket and smashes.
    responses:
      - {label: Buy a new one, cost: 520, wellbeing: 6}
      - {label: Get the screen fixed, cost: 90, wellbeing: 0}
    lesson: Repairing something often costs far less than replacing it.
  - art: tooth
    text: You wake up with toothache.
    responses:
      - {label: See a dentist, cost: 80, wellbeing: 3}
      - {label: Hope it goes away, cost: 0, wellbeing: -18}
    lesson: Putting off a health problem rarely saves money for long.
  - art: admission_tickets
    text: Your favourite band is playing a festival.
    responses:
      - {label: Buy a weekend ticket, cost: 290, wellbeing: 14}
      - {label: Watch it with friends at home, cost: 20, wellbeing: 2}
    lesson: A budget can include fun, as long as you plan for it.
  - art: alarm_clock
    text: Your manager offers you two weekends of overtime.
    responses:
      - {label: Take the shifts, cost: -190, wellbeing: -8}
      - {label: Keep your weekends, cost: 0, wellbeing: 4}
    lesson: Overtime adds to your pay, but rest has a value too.
  - art: snowflake
    text: A cold snap arrives and your room is freezing.
    responses:
      - {label: Turn the heating up, cost: 70, wellbeing: 2}
      - {label: Wear three jumpers, cost: 0, wellbeing: -12}
    lesson: Energy bills rise in winter, so leave room for them.
  - art: wedding
    text: Your cousin is getting married 200 miles away.
    responses:
      - {label: 'Go, and book a hotel', cost: 260, wellbeing: 10}
      - {label: Go for the day by coach, cost: 70, wellbeing: 5}
    lesson: There is often a cheaper way to say yes.
  - art: bicycle
    text: Your bike has been stolen.
    responses:
      - {label: Buy a second-hand one, cost: 110, wellbeing: 2}
      - {label: Walk everywhere, cost: 0, wellbeing: -11}
    lesson: Savings turn an emergency into a nuisance.
  - art: receipt
    text: You spot three subscriptions that you forgot about.
    responses:
      - {label: Cancel them, cost: -35, wellbeing: 0}
      - {label: Keep them all, cost: 35, wellbeing: 2}
    lesson: Small monthly payments add up. Check your bank statement.
  - art: laptop
    text: Your laptop will not switch on.
    responses:
      - {label: Buy a refurbished one, cost: 240, wellbeing: 3}
      - {label: Use the library’s, cost: 0, wellbeing: -5}
    lesson: Refurbished tech costs less than new.
  - art: birthday_cake
    text: It’s your best friend’s birthday.
    responses:
      - {label: Fancy restaurant, cost: 130, wellbeing: 8}
      - {label: Bake a cake, cost: 15, wellbeing: 6}
    lesson: The best times are not always the most expensive ones.
  - art: beach_with_umbrella
    text: Friends are booking a week in the sun.
    responses:
      - {label: Count me in, cost: 620, wellbeing: 20}
      - {label: Go camping instead, cost: 120, wellbeing: 8}
    lesson: Saving up before a holiday is cheaper than borrowing for it.
  - art: coat
    text: Your wardrobe is full of clothes that you never wear.
    responses:
      - {label: Sell some online, cost: -80, wellbeing: -1}
      - {label: Go shopping anyway, cost: 120, wellbeing: 5}
    lesson: Things that you no longer use can be turned into savings.
  - art: books
    text: An evening course could help you at work.
    responses:
      - {label: Sign up, cost: 150, wellbeing: 9}
      - {label: Try free videos, cost: 0, wellbeing: 1}
    lesson: Training can be worth paying for, but check what is free first.
  - art: droplet
    text: The washing machine floods the kitchen.
    responses:
      - {label: Report it to the landlord, cost: 25, wellbeing: -2}
      - {label: Call a plumber yourself, cost: 160, wellbeing: 1}
    lesson: 'Check your tenancy agreement: many repairs are the landlord’s job.'
  - art: running_shoe
    text: A gym offers you a shiny new membership.
    responses:
      - {label: Join up, cost: 110, wellbeing: 6}
      - {label: Run in the park, cost: 0, wellbeing: 5}
    lesson: Before you sign a contract, add up what it costs in a year.
  - art: wrapped_gift
    text: Your gran sends you £100.
    responses:
      - {label: Save it, cost: -100, wellbeing: 1}
      - {label: Treat yourself, cost: 0, wellbeing: 7}
    lesson: Money that you didn’t expect is an easy way to start saving.
  - art: key
    text: You lock yourself out at midnight.
    responses:
      - {label: Call a locksmith, cost: 140, wellbeing: 0}
      - {label: Sleep on a friend’s sofa, cost: 0, wellbeing: -6}
    lesson: A spare key costs a few pounds. Planning ahead is cheap.
  - art: train
    text: You miss home, and the trains are busy.
    responses:
      - {label: Travel tomorrow, cost: 140, wellbeing: 9}
      - {label: Book ahead for next month, cost: 45, wellbeing: 5}
    lesson: Booking early is often cheaper.
