employer_id: whitbread
title: A full house
role: Trainee duty manager
art: bellhop_bell
brief: Run the rooms, the kitchen and the front desk on the night of a big concert.
skills: [leadership, empathy]
career_ids:
  - hotel-manager
  - restaurant-manager
  - chef
  - waiter
host:
  name: Gio
  role: Hotel manager
  art: man_cook_medium_skin_tone
steps:
  - scene: There’s a concert in town and all 90 rooms are sold. I started in the kitchen, and tonight you’ll see a bit of everything. Guests should never notice how busy we are.
  - read: Leaving breaks aside, how many housekeepers do you need?
    document:
      title: Housekeeping board, 10:00
      lines:
        - 'Rooms to clean: 60'
        - 'Time for each: 30 minutes'
        - 'Check-in opens: 15:00'
    correct: '6'
    incorrect:
      - '5'
      - '12'
    explanation: That’s 30 hours of work to fit into 5 hours. Get the rota wrong and guests queue in the lobby.
  - sort: Help the chef to put the delivery in the fridge.
    groups:
      Upper shelves:
        - Cheesecake
        - Washed salad
        - Cooked ham
      Bottom shelf:
        - Raw chicken
        - Raw burgers
    explanation: Raw meat goes at the bottom so that it can’t drip on food that won’t be cooked again.
  - choice: At dinner a guest with a sesame allergy asks about the burger bun. It’s a new brand.
    best:
      text: Check the packet and tell the chef
      outcome: It does contain sesame. The chef makes her meal with a different bun, on a clean surface.
    fair:
      text: Suggest that she has the salad instead
      outcome: You didn’t check that either. Luckily the chef spots sesame oil in the dressing.
    poor:
      text: Say it’s fine, since you can’t see any seeds
      outcome: Sesame can be in the flour. A guess like that can put someone in hospital.
  - order: A soaked family find that their shower is broken. Handle the complaint.
    items:
      - Listen without interrupting
      - Apologise
      - Offer a solution
      - Check later that they’re happy
    explanation: People want to be heard before they want a fix. The follow-up is the part that they remember.
  - read: You have one extra cook for two hours. When should they start?
    chart:
      style: bar
      title: Breakfasts booked for tomorrow
      unit: guests
      points:
        - { label: '07:00', value: 12 }
        - { label: '08:00', value: 25 }
        - { label: '09:00', value: 74 }
        - { label: '10:00', value: 39 }
    correct: 08:30
    incorrect:
      - 06:30
      - '10:00'
    explanation: They need to be cooking before the 09:00 rush arrives. Concert crowds get up late.
  - write: The family’s review says “Lovely staff, but no shower for an hour.” Reply to it.
    model_answer: Thank you for your kind words about the team. I’m sorry about the shower, especially after such a wet journey. We’ve replaced the valve, and we’d love to welcome you back.
    criteria:
      - Sounds like a person
      - Apologises without excuses
      - Says what has changed
ending: Every guest has a bed, every plate was safe, and one review mentions you by name.
