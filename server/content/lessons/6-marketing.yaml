id: marketing
title: Get the word out
art: megaphone
brief: Reach the right people and measure what works.
skills: [communication, creativity]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: Nobody is out there looking for a business that they’ve never heard of. Marketing is showing up where your customers already are, with something that they care about.
  - order: Put a customer’s journey in order.
    items:
      - Hears about you
      - Checks your prices and reviews
      - Books
      - Tells a friend
    explanation: It’s called a funnel, because some people drop out at each stage.
  - read: Where is the worst leak?
    chart:
      style: bar
      title: Last month’s funnel
      unit: people
      points:
        - { label: Saw the advert, value: 400 }
        - { label: Opened the page, value: 120 }
        - { label: Began the form, value: 90 }
        - { label: Booked, value: 9 }
    correct: The booking form
    incorrect:
      - The advert
      - The page
    explanation: Nine in ten people who start the form give up. More adverts would only pour more into a leaky bucket.
  - quiz: Flyers cost £30 and brought 3 customers. Each customer earns Kit £18 after parts. Were they worth it?
    correct: Yes, by £24
    incorrect:
      - No, they lost £12
      - They only broke even
    explanation: Three customers bring £54, for £30 spent. Always compare what a customer costs to win with what they earn you.
  - choice: A friend offers to post five-star reviews under made-up names.
    best:
      text: Say no, and ask real customers
      outcome: Seven reply, and their details are more convincing than anything invented.
    fair:
      text: Say no, and do without reviews
      outcome: It’s honest, but new parents have nothing to go on.
    poor:
      text: Accept just a few to get started
      outcome: Fake reviews are illegal in the UK. A parent spots them and tells the group chat.
  - write: Write a two-line post for the parents’ newsletter.
    model_answer: Bike stuck in the shed? We’ll fix it on your doorstep for £26, with a mechanic’s safety check. Book by Friday for a slot this weekend.
    criteria:
      - Opens with their problem
      - A clear offer
      - One thing to do next
ending: Bookings are rolling in, faster than Kit can get to them.
