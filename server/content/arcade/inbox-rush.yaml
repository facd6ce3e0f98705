# The player is the duty manager of a fictional leisure centre. Ravi does repairs, Jo the accounts and Kit the café.
- sender: A lifeguard
  art: ring_buoy
  text: I’m alone at a full pool. I need your decision now.
  action: do
  reason: Safety cannot wait, and the decision is yours.
- sender: Reception
  art: bellhop_bell
  text: A lost child is here and needs the duty manager.
  action: do
  reason: A child’s safety comes first.
- sender: Sam, your boss
  art: woman_office_worker_medium_dark_skin_tone
  text: Send me your report in ten minutes, please.
  action: do
  reason: It is your work, and it is due now.
- sender: The council
  art: classical_building
  text: Our inspector is at the door, asking for you.
  action: do
  reason: An inspector who is waiting needs you now.
- sender: Reception
  art: bellhop_bell
  text: The fire exit is blocked and the hall is full.
  action: do
  reason: Deal with a danger at once.
- sender: A school
  art: school
  text: Our coach arrives in five minutes. Which hall?
  action: do
  reason: They need your answer before they arrive.
- sender: Jo, accounts
  art: woman_technologist_light_skin_tone
  text: Sign the wages by noon or nobody gets paid.
  action: do
  reason: Only you can sign, and the deadline is today.
- sender: Reception
  art: bellhop_bell
  text: Someone has slipped. You’re today’s first aider.
  action: do
  reason: An injury needs help at once.
- sender: A lifeguard
  art: ring_buoy
  text: Thunder! Shall I clear the outdoor pool?
  action: do
  reason: A safety decision cannot wait.
- sender: Kit, café
  art: man_cook_dark_skin_tone
  text: Two staff are shouting at each other. Come quickly.
  action: do
  reason: It is happening now, and you are in charge.
- sender: Sam, your boss
  art: woman_office_worker_medium_dark_skin_tone
  text: Let’s review your goals some time next month.
  action: schedule
  reason: It matters, but not today. Put it in the diary.
- sender: The council
  art: classical_building
  text: Your safety training runs out in eight weeks.
  action: schedule
  reason: Book it now for later, so that it isn’t forgotten.
- sender: A school
  art: school
  text: Could you give a careers talk next term?
  action: schedule
  reason: There is plenty of time, so pick a date.
- sender: Sam, your boss
  art: woman_office_worker_medium_dark_skin_tone
  text: I’d like your summer plan in three weeks.
  action: schedule
  reason: Set time aside for big jobs.
- sender: A lifeguard
  art: ring_buoy
  text: No rush, but can we talk about my training?
  action: schedule
  reason: It matters to them, so book a proper chat.
- sender: Reception
  art: bellhop_bell
  text: You need to write next month’s rota by the 25th.
  action: schedule
  reason: It is your job, but it is not due yet.
- sender: A member
  art: woman_swimming_medium_skin_tone
  text: May I interview you for my project in May?
  action: schedule
  reason: It is weeks away. Add it to your calendar.
- sender: Sam, your boss
  art: woman_office_worker_medium_dark_skin_tone
  text: Choose a day next month to interview new staff.
  action: schedule
  reason: It is important, but not urgent.
- sender: The council
  art: classical_building
  text: Join our managers’ meeting in a fortnight?
  action: schedule
  reason: A future meeting belongs in the diary.
- sender: Jo, accounts
  art: woman_technologist_light_skin_tone
  text: Let’s plan next year’s budget after the holidays.
  action: schedule
  reason: Planning needs its own time, later.
- sender: A member
  art: woman_swimming_medium_skin_tone
  text: The tap in changing room 2 is dripping.
  action: delegate
  reason: Repairs are Ravi’s job.
- sender: A supplier
  art: delivery_truck
  text: Please can you check invoice 1042?
  action: delegate
  reason: Invoices are Jo’s job.
- sender: A supplier
  art: delivery_truck
  text: How much milk does the café want this week?
  action: delegate
  reason: Kit runs the café.
- sender: Reception
  art: bellhop_bell
  text: A light bulb has gone in the corridor.
  action: delegate
  reason: Ravi can change it.
- sender: A member
  art: woman_swimming_medium_skin_tone
  text: I think I was charged twice last month.
  action: delegate
  reason: Jo can check the payments.
- sender: A school
  art: school
  text: Does the café sell vegan sandwiches?
  action: delegate
  reason: Kit knows the menu best.
- sender: A member
  art: woman_swimming_medium_skin_tone
  text: Locker 18 has a wobbly door.
  action: delegate
  reason: Ravi has the tools for it.
- sender: A school
  art: school
  text: Could we have a copy of our receipt?
  action: delegate
  reason: Jo keeps the receipts.
- sender: A member
  art: woman_swimming_medium_skin_tone
  text: Can I order a birthday cake from the café?
  action: delegate
  reason: Kit takes food orders.
- sender: A lifeguard
  art: ring_buoy
  text: The store cupboard needs a new shelf.
  action: delegate
  reason: That is a job for Ravi.
- sender: Unknown sender
  art: disguised_face
  text: You’ve WON a yacht! Click here to claim it.
  action: bin
  reason: You cannot win a contest that you never entered.
- sender: Mega Deals
  art: shopping_bags
  text: Last chance! 5% off novelty socks.
  action: bin
  reason: An advert needs no reply.
- sender: Unknown sender
  art: disguised_face
  text: 'URGENT: send your password to keep your email.'
  action: bin
  reason: Nobody genuine asks for your password.
- sender: Unknown sender
  art: disguised_face
  text: Forward this to ten people for good luck.
  action: bin
  reason: Chain messages waste everybody’s time.
- sender: Mega Deals
  art: shopping_bags
  text: Which biscuit are you? Take our quiz.
  action: bin
  reason: It is a distraction.
- sender: Reception
  art: bellhop_bell
  text: Ignore my last message. All sorted!
  action: bin
  reason: There is nothing left to do.
- sender: A supplier
  art: delivery_truck
  text: 'Automatic reply: I am out of the office.'
  action: bin
  reason: An automatic reply needs no action.
- sender: Unknown sender
  art: disguised_face
  text: It’s your boss. Buy gift cards now, tell nobody.
  action: bin
  reason: Urgency and secrecy are signs of a scam.
- sender: Mega Deals
  art: shopping_bags
  text: We miss you! Come back and browse.
  action: bin
  reason: It is only marketing.
- sender: Unknown sender
  art: disguised_face
  text: Double your money overnight. Guaranteed!
  action: bin
  reason: It is too good to be true.
