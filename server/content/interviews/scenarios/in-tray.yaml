- id: festival-office
  exercise: in_tray
  title: Festival morning
  art: circus_tent
  brief: You help to run a town festival. It is 9am and the gates open at noon. Five messages are waiting. Decide how soon each one matters and what to do.
  duration_seconds: 420
  steps:
    - id: poster
      speaker: {name: Priya, art: woman_artist_medium_skin_tone}
      title: Next year's poster
      text: URGENT!!! I have three colour ideas for next year's poster. Which do you love?
      skill: communication
      urgency: later
      urgency_reason: It says urgent, but the poster is for next year.
      options:
        - id: a
          text: Study all three designs and send detailed notes.
          points: 0
          feedback: That spends your busiest morning on next year.
        - id: b
          text: Thank her and book a chat for Monday.
          points: 2
          feedback: She knows when she will hear back, and you keep your morning.
        - id: c
          text: Leave it unread until next week.
          points: 1
          feedback: It can wait, but one line would stop her chasing you.
    - id: stage
      speaker: {name: Tom, art: man_construction_worker_light_skin_tone}
      title: Small thing about the stage
      text: One of the stage steps wobbles. The school choir rehearses on it at 9.30.
      skill: leadership
      urgency: now
      urgency_reason: Someone could be hurt in the next half hour.
      options:
        - id: a
          text: Close the steps and ask the crew to repair them.
          points: 2
          feedback: You removed the danger first, then arranged the fix.
        - id: b
          text: Ask the choir to be careful on the way up.
          points: 1
          feedback: A warning helps, but the step is still unsafe.
        - id: c
          text: Add it to the list of repairs for after the festival.
          points: 0
          feedback: Children would use a broken step all day.
    - id: access
      speaker: {name: Mrs Adeyemi, art: old_woman_dark_skin_tone}
      title: Coming this afternoon
      text: My grandson uses a wheelchair. We arrive at 3pm. Is there a way in without steps?
      skill: empathy
      urgency: today
      urgency_reason: She needs an answer before she sets off this afternoon.
      options:
        - id: a
          text: Send her a link to the festival website.
          points: 1
          feedback: The answer may be there, but she has to hunt for it.
        - id: b
          text: Tell her it will probably be fine.
          points: 0
          feedback: A guess could leave them stuck at the gate.
        - id: c
          text: Check the route, then tell her which gate to use.
          points: 2
          feedback: You checked first and gave her something she can rely on.
    - id: van
      speaker: {name: Luca, art: man_cook_medium_light_skin_tone}
      title: Stuck at the gate
      text: My food van is at the locked east gate and traffic is building up behind me.
      skill: teamwork
      urgency: now
      urgency_reason: The road is blocked and it is getting worse.
      options:
        - id: a
          text: Walk across the site and unlock it yourself.
          points: 1
          feedback: That works, but your desk is empty for 20 minutes.
        - id: b
          text: Radio the steward nearest to the gate.
          points: 2
          feedback: The closest person solves it fastest.
        - id: c
          text: Tell him to wait until the gates open at noon.
          points: 0
          feedback: The road would be blocked for three hours.
    - id: rota
      speaker: {name: Sana, art: woman_with_headscarf_medium_dark_skin_tone}
      title: Evening helpers
      text: Two of the 6pm litter team are ill. Four people are on our reserve list.
      skill: problem_solving
      urgency: today
      urgency_reason: The gap is this evening, so there is time to fill it.
      options:
        - id: a
          text: Ask Sana to ring the reserves and update you by 2pm.
          points: 2
          feedback: A clear task, an owner and a deadline.
        - id: b
          text: Cancel the litter pick.
          points: 0
          feedback: That creates a bigger problem when help is available.
        - id: c
          text: Plan to do both of their shifts yourself.
          points: 1
          feedback: Generous, but the reserves are there for this.
- id: animal-shelter
  exercise: in_tray
  title: Shelter front desk
  art: dog_face
  brief: You are covering the desk at an animal shelter while the manager is out. Five messages have come in. Decide how soon each one matters and what to do.
  duration_seconds: 420
  steps:
    - id: reporter
      speaker: {name: Owen, art: man_light_skin_tone_beard}
      title: Quote for the paper
      text: I am writing about your open day. Could someone give me a quote by 5pm?
      skill: communication
      urgency: today
      urgency_reason: His deadline is 5pm, so it matters but need not come first.
      options:
        - id: a
          text: Make up a quote in the manager's name.
          points: 0
          feedback: Never put words in someone else's mouth.
        - id: b
          text: Tell him to try again another day.
          points: 1
          feedback: Honest, but the shelter loses free publicity.
        - id: c
          text: Pass it to the manager and tell him when to expect it.
          points: 2
          feedback: The right person answers, and he is kept informed.
    - id: dog
      speaker: {name: Keisha, art: woman_farmer_dark_skin_tone}
      title: Biscuit seems quiet
      text: Biscuit the spaniel is breathing fast and will not stand up. Maybe he is just tired?
      skill: problem_solving
      urgency: now
      urgency_reason: These could be signs of serious illness.
      options:
        - id: a
          text: Ring the vet and ask Keisha to stay with him.
          points: 2
          feedback: You got an expert quickly and kept him watched.
        - id: b
          text: Ask her to look again after lunch.
          points: 0
          feedback: Waiting could be dangerous.
        - id: c
          text: Search online for what it might be.
          points: 1
          feedback: You took it seriously, but a vet is faster and safer.
    - id: mugs
      speaker: {name: Arjun, art: man_office_worker_medium_skin_tone}
      title: "Last chance: act now!"
      text: Would the shelter like to order branded mugs? Our offer ends next month.
      skill: leadership
      urgency: later
      urgency_reason: It is a sales message, and the offer runs for weeks.
      options:
        - id: a
          text: Order 100 before the offer ends.
          points: 0
          feedback: Spending the money is not your decision.
        - id: b
          text: Save it for the manager's weekly meeting.
          points: 2
          feedback: It reaches the right person without interrupting anyone.
        - id: c
          text: Ring the manager to ask what she thinks.
          points: 1
          feedback: She is the right person, but it is not worth an interruption.
    - id: adopter
      speaker: {name: Mr Novak, art: old_man_light_skin_tone}
      title: Still waiting
      text: I applied to adopt a cat two weeks ago and have heard nothing. I am very disappointed.
      skill: empathy
      urgency: today
      urgency_reason: He has waited too long already, though nobody is in danger.
      options:
        - id: a
          text: Send the standard reply about waiting times.
          points: 1
          feedback: He gets a reply, but not an answer.
        - id: b
          text: Apologise, find his form and give him a date.
          points: 2
          feedback: You recognised how he felt and did something about it.
        - id: c
          text: Explain that the delay is not your fault.
          points: 0
          feedback: He needs help more than he needs to know who to blame.
    - id: gate
      speaker: {name: Lin, art: woman_medium_light_skin_tone}
      title: Yard gate
      text: The latch on the yard gate has snapped. Six dogs are due out there in ten minutes.
      skill: teamwork
      urgency: now
      urgency_reason: Dogs could escape within minutes.
      options:
        - id: a
          text: Tie the gate shut with string.
          points: 1
          feedback: Quick, but a dog could break it and nobody else knows.
        - id: b
          text: Email the repair company and carry on.
          points: 0
          feedback: The dogs would be out long before the repair.
        - id: c
          text: Tell the walkers to keep the dogs in, then book a repair.
          points: 2
          feedback: Everyone who needed to know found out in time.
