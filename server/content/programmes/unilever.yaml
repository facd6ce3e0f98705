employer_id: unilever
title: Launch the refill
role: Marketing assistant
art: megaphone
brief: Plan the launch of a shampoo refill pouch, from customer research to the first advert.
skills: [creativity, teamwork]
career_ids:
  - marketing-manager
  - digital-marketer
  - copywriter
  - social-media-manager
  - public-relations-officer
  - graphic-designer
  - sales-manager
host:
  name: Zara
  role: Brand manager
  art: woman_office_worker_dark_skin_tone
steps:
  - scene: We’re launching a refill pouch for a made-up shampoo called Cloudberry. You’ll work with design, the factory, legal and sales. Nobody reports to us, so we lead by persuading.
  - read: What should the advert show?
    chart:
      style: bar
      title: Why shoppers avoid refills
      unit: '% of people asked'
      points:
        - { label: Looks messy, value: 46 }
        - { label: Never noticed them, value: 27 }
        - { label: Price, value: 18 }
        - { label: Don’t care, value: 9 }
    correct: An easy, clean pour
    incorrect:
      - A beach covered in plastic
      - A huge discount sticker
    explanation: Hardly anybody needs persuading to care. The biggest barrier is mess, so answer that.
  - sort: The legal team checks your claims. Which could you back up?
    groups:
      Can be proved:
        - 70% less plastic than our 400 ml bottle
        - Fills your bottle twice
      Too vague:
        - Good for the planet
        - The greenest choice
    explanation: UK advertising rules say that you need evidence before you make a claim, and that green claims must be clear.
  - order: Put the project plan in order.
    items:
      - Research shoppers
      - Write the creative brief
      - Test rough adverts
      - Make the final advert
      - Launch and measure sales
    explanation: Testing rough versions is cheap. Finding a problem after filming isn’t.
  - read: Which had the lowest cost for each sale?
    document:
      title: Test campaign
      lines:
        - 'Video: cost £2,000, sold 500'
        - 'Posters: cost £3,000, sold 300'
        - 'In-store demo: cost £1,200, sold 400'
    correct: In-store demo
    incorrect:
      - Video
      - Posters
    explanation: The demo cost £3 a sale, video £4 and posters £10. The biggest seller isn’t always the best value.
  - choice: The factory says that pouches will be two weeks late. The adverts are booked for Monday.
    best:
      text: Get everyone on a call and move the launch
      outcome: It’s an awkward hour, but adverts and stock arrive together.
    fair:
      text: Run the adverts with “coming soon” added
      outcome: There’s some buzz, though much of it has faded by launch.
    poor:
      text: Keep quiet and hope the factory catches up
      outcome: Shoppers find empty shelves, and the supermarket gives your space away.
  - write: Write a headline and one supporting line for the poster.
    model_answer: Twist. Pour. Done. Two bottles of Cloudberry in one no-drip pouch, with 70% less plastic.
    criteria:
      - Tackles the worry about mess
      - Quick to read
      - Only claims what you can prove
ending: The pouch launches on time, with a claim that you can prove and an advert that people understand.
