employer_id: barnardos
title: Someone to listen
role: Young carers’ support worker
art: teddy_bear
brief: Find out why a 13-year-old keeps missing school and build a plan with her family.
skills: [empathy, leadership]
career_ids:
  - social-worker
  - family-support-worker
  - youth-worker
  - counsellor
  - play-therapist
  - probation-officer
host:
  name: Joy
  role: Social worker
  art: woman_curly_hair
steps:
  - scene: A school has asked us to meet Ellie, who is 13. She’s often late and falls asleep in class. Her mum has a long-term illness. Go in curious, and leave your conclusions outside.
  - read: What does the pattern suggest that you should ask about?
    chart:
      style: bar
      title: Ellie’s late arrivals this term
      unit: times late
      points:
        - { label: Mon, value: 7 }
        - { label: Tue, value: 1 }
        - { label: Wed, value: 0 }
        - { label: Thu, value: 8 }
        - { label: Fri, value: 1 }
    correct: What’s different on two mornings
    incorrect:
      - Why she dislikes school so much
      - Why she stays up late at weekends
    explanation: Mondays and Thursdays stand out. It turns out that those are the days when her aunt can’t come to help Mum get up.
  - sort: Which questions will get Ellie talking?
    groups:
      Open:
        - What are mornings like at home?
        - How do you feel about netball?
      Closed:
        - Do you do the cooking?
        - Is your mum OK?
        - Are you tired?
    explanation: Closed questions get a yes or no. Open ones let her tell you things that you wouldn’t have thought to ask.
  - choice: Ellie says, “If I tell you something, promise you won’t tell anyone?”
    best:
      text: Say you can’t if someone is unsafe
      outcome: She thinks, then tells you that she lifts Mum out of the bath alone. She trusts you because you were honest.
    fair:
      text: Suggest that she talks to a teacher instead
      outcome: She shrugs. You avoided a false promise but lost the moment.
    poor:
      text: Promise, so that she opens up
      outcome: What she says has to be shared. Now she feels tricked.
  - scene: She’s scared that asking for help will split the family up. Lots of young carers think that. Our job is to get Mum the right support so that Ellie can be 13.
  - order: Put the casework in order.
    items:
      - Listen to Ellie and her mum
      - Assess what each of them needs
      - Agree a plan together
      - Arrange the support
      - Review whether it’s working
    explanation: Plans that are made with a family work better than plans made for them, and needs change, so you always review.
  - write: Write one goal for the plan, in words that Ellie would use.
    model_answer: By half term I’ll be at school on time on Mondays and Thursdays, because a carer will help Mum get up. Joy will ask the council this week.
    criteria:
      - Something Ellie wants
      - Says who will do what
      - Has a date
ending: Six weeks on, a carer visits Mum each morning and Ellie is back at netball.
