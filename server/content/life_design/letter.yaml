greeting: Dear younger me,
opening: It’s you here, aged 25. I have been meaning to write for ages.
pins_paragraph: 3
career_pins_sentence: Remember pinning {titles} to your mood board? I won’t spoil where I ended up, but being curious was the right start.
no_career_pins_sentence: I won’t spoil which job I do. Finding out is the best part.
course_pins_sentence: You had your eye on studying {titles}.
note_pin_sentence: 'You once pinned up a note to yourself: {text}'
support_paragraph: It sounds as if things may be hard right now. Please tell an adult you trust, today if you can. You can also call Childline free on 0800 1111. You matter, and you deserve help.
closing: You don’t need to have it all worked out. I’m proud of you already.
signature: 'See you soon,

  You, at 25'
questions:
  - id: values
    chapter: You today
    prompt: What matters most to you?
    paragraph: 1
    max_choice_count: 3
    choice_sentence: A lot has changed, but I still care about {choices}. I got that from you, and it has settled more decisions than you would guess.
    options:
      - id: kindness
        label: Kindness
        art: sparkling_heart
        phrase: treating people kindly
      - id: freedom
        label: Freedom
        art: compass
        phrase: being free to choose my own way
      - id: family
        label: Family
        art: house_with_garden
        phrase: staying close to family
      - id: fairness
        label: Fairness
        art: balance_scale
        phrase: standing up for what is fair
      - id: adventure
        label: Adventure
        art: mountain
        phrase: having adventures
      - id: security
        label: Security
        art: shield
        phrase: feeling safe and settled
      - id: learning
        label: Learning
        art: light_bulb
        phrase: learning new things
      - id: the-planet
        label: The planet
        art: seedling
        phrase: looking after the planet
      - id: achievement
        label: Achievement
        art: trophy
        phrase: doing things really well
      - id: fun
        label: Fun
        art: party_popper
        phrase: making time for fun
      - id: friendship
        label: Friendship
        art: handshake
        phrase: being a good friend
      - id: creativity
        label: Creativity
        art: rainbow
        phrase: having room to be creative
  - id: interests
    chapter: You today
    prompt: What makes you lose track of time?
    paragraph: 1
    max_choice_count: 3
    choice_sentence: I can still lose a whole afternoon to {choices}. None of that time was wasted, so keep going.
    options:
      - id: making-art
        label: Making art
        art: artist_palette
        phrase: making art
      - id: sport
        label: Sport
        art: soccer_ball
        phrase: sport
      - id: gaming
        label: Gaming
        art: video_game
        phrase: a good game
      - id: music
        label: Music
        art: headphone
        phrase: music
      - id: stories
        label: Stories
        art: open_book
        phrase: a gripping story
      - id: building-things
        label: Building things
        art: hammer_and_wrench
        phrase: building something
      - id: animals-and-nature
        label: Animals and nature
        art: fox
        phrase: watching wildlife
      - id: talking
        label: Talking
        art: speech_balloon
        phrase: a long conversation
      - id: cooking
        label: Cooking
        art: cooking
        phrase: trying a new recipe
      - id: puzzles-and-code
        label: Puzzles and code
        art: puzzle_piece
        phrase: a tricky problem
      - id: science
        label: Science
        art: test_tube
        phrase: finding out how things work
      - id: performing
        label: Performing
        art: performing_arts
        phrase: a rehearsal
  - id: home
    chapter: A good day at 25
    prompt: You are 25. Where do you wake up?
    paragraph: 2
    max_choice_count: 1
    choice_sentence: Let me tell you about today, which was an ordinary, good one. I woke up {choices}.
    options:
      - id: in-a-big-city
        label: In a big city
        art: cityscape
        phrase: in the city, with the street already humming below
      - id: by-the-sea
        label: By the sea
        art: beach_with_umbrella
        phrase: by the sea, to gulls arguing on the roof
      - id: in-the-countryside
        label: In the countryside
        art: national_park
        phrase: in the countryside, with mist still lying on the fields
      - id: near-where-i-grew-up
        label: Near where I grew up
        art: houses
        phrase: not far from where you are now, in streets I know by heart
      - id: in-another-country
        label: In another country
        art: globe_showing_asia_australia
        phrase: in another country, which has slowly started to feel like home
      - id: always-somewhere-new
        label: Always somewhere new
        art: luggage
        phrase: somewhere new again, with my bag half unpacked
  - id: workplace
    chapter: A good day at 25
    prompt: Where do you spend your working day?
    paragraph: 2
    max_choice_count: 1
    choice_sentence: After breakfast {choices}.
    options:
      - id: with-a-busy-team
        label: With a busy team
        art: office_building
        phrase: I joined my team, who were already full of ideas
      - id: outdoors
        label: Outdoors
        art: deciduous_tree
        phrase: I pulled on my boots and went to work under the open sky
      - id: in-a-workshop-or-studio
        label: In a workshop or studio
        art: toolbox
        phrase: I opened up my workspace and laid out my tools
      - id: in-a-lab
        label: In a lab
        art: microscope
        phrase: I went into the lab to see what had happened overnight
      - id: out-among-people
        label: Out among people
        art: hospital
        phrase: I went to meet the people who were counting on me
      - id: at-home
        label: At home
        art: laptop
        phrase: I made the ten-step journey to my desk
  - id: purpose
    chapter: A good day at 25
    prompt: What makes it a good day’s work?
    paragraph: 2
    max_choice_count: 2
    choice_sentence: Not everything went to plan, but by the end I had {choices}.
    options:
      - id: helping-someone
        label: Helping someone
        art: sparkling_heart
        phrase: made someone’s day easier
      - id: solving-a-problem
        label: Solving a problem
        art: key
        phrase: solved a problem that had been stuck for weeks
      - id: creating-something
        label: Creating something
        art: sparkles
        phrase: made something that did not exist yesterday
      - id: leading-the-way
        label: Leading the way
        art: triangular_flag
        phrase: brought people together behind an idea
      - id: fixing-something
        label: Fixing something
        art: wrench
        phrase: got a broken thing working again
      - id: getting-things-in-order
        label: Getting things in order
        art: check_mark_button
        phrase: turned a muddle into a plan
  - id: evening
    chapter: A good day at 25
    prompt: And how do you spend the evening?
    paragraph: 2
    max_choice_count: 1
    choice_sentence: This evening {choices}.
    options:
      - id: with-friends
        label: With friends
        art: pizza
        phrase: friends came round, and we laughed until the food went cold
      - id: with-family
        label: With family
        art: pot_of_food
        phrase: I ate with my family, and nobody was in a hurry to leave the table
      - id: being-active
        label: Being active
        art: running_shoe
        phrase: I got out and moved until my head was clear
      - id: on-my-own-project
        label: On my own project
        art: guitar
        phrase: I worked on a project that is just for me
      - id: quietly-at-home
        label: Quietly at home
        art: couch_and_lamp
        phrase: I curled up at home and did very little, on purpose
      - id: out-on-the-town
        label: Out on the town
        art: admission_tickets
        phrase: I went out to see a show and came home buzzing
  - id: hope
    chapter: Looking ahead
    prompt: What would you love to be proud of by 25?
    paragraph: 4
    text_placeholder: Big or small. It could be something you made, someone you helped or a fear you faced.
    text_sentence: 'When you were asked what you would love to be proud of, you wrote: {text} I have never forgotten it.'
  - id: worry
    chapter: Looking ahead
    prompt: What worries you about the future?
    paragraph: 4
    max_choice_count: 1
    choice_sentence: '{choices}'
    options:
      - id: choosing-the-wrong-path
        label: Choosing the wrong path
        art: world_map
        phrase: I know that you worry about choosing the wrong path. I have changed direction more than once, and I took something useful from every turn.
      - id: not-getting-the-grades
        label: Not getting the grades
        art: memo
        phrase: I know that grades are on your mind. They open some doors, but there turned out to be far more ways in than anyone had told us.
      - id: money
        label: Money
        art: coin
        phrase: I know that money worries you. It helped to ask early about paid training and what support there was, and it was never silly to ask.
      - id: what-people-expect-of-me
        label: What people expect of me
        art: eyes
        phrase: I know how heavy other people’s hopes can feel. It got lighter once I told them, honestly, about my own.
      - id: having-no-idea-yet
        label: Having no idea yet
        art: thought_balloon
        phrase: I know it feels as if everyone else has a plan. Most of them are guessing. I found mine by trying things, one at a time.
      - id: nothing-much
        label: Nothing much
        art: sun
        phrase: You are not too worried about the future, and I love that about you. When a hard patch does come, ask for help sooner than I did.
  - id: first-step
    chapter: Your first step
    prompt: What is one small step you could take?
    paragraph: 5
    max_choice_count: 1
    choice_sentence: It all starts with one small step, when you {choices}.
    text_placeholder: Or write your own step
    text_sentence: 'You set yourself a step in your own words: {text}'
    options:
      - id: ask-someone-about-their-job
        label: Ask someone about their job
        art: speech_balloon
        phrase: ask someone what their job is really like
      - id: join-a-club
        label: Join a club
        art: basketball
        phrase: walk into a club where you know nobody
      - id: talk-to-a-teacher-or-adviser
        label: Talk to a teacher or adviser
        art: teacher
        phrase: tell a teacher or adviser what you are thinking about
      - id: start-a-small-project
        label: Start a small project
        art: rocket
        phrase: start a small project before you feel ready
  - id: start-time
    chapter: Your first step
    prompt: When will you take it?
    paragraph: 5
    max_choice_count: 1
    choice_sentence: '{choices}'
    options:
      - id: today
        label: Today
        art: high_voltage
        phrase: You said that you would do it today, so put this letter down and go.
      - id: tomorrow
        label: Tomorrow
        art: sunrise
        phrase: You said that you would do it tomorrow. I’ll be cheering you on.
      - id: this-week
        label: This week
        art: spiral_calendar
        phrase: You gave yourself a week. Pick the day now, and tell someone.
      - id: this-month
        label: This month
        art: crescent_moon
        phrase: You gave yourself a month, which goes faster than you think. Put it in your calendar.
