id: engineering
subject: Engineering
art: gear
brief: Design a footbridge for a village cut off by a flood, from first sketch to load test.
skills: [problem_solving, creativity]
sector_ids: [engineering, construction, energy]
career_ids:
  - civil-engineer
  - structural-engineer
  - mechanical-engineer
  - architect
host:
  name: Dr Lin
  role: Engineering lecturer
  art: woman_mechanic_medium_light_skin_tone
days:
  - title: Define the problem
    art: clipboard
    steps:
      - scene: A flood has swept away Aldbeck’s footbridge, and children now walk three miles round by road. You’ll design the new one. Engineers start by asking what “good” means, in numbers.
      - sort: Which of these could you test?
        groups:
          Testable:
            - Spans 20 metres
            - Is at least 2 metres wide
            - Costs under £300,000
          Too vague:
            - Is really strong
            - Looks nice
        explanation: A list of testable requirements is a specification. Without one, you can’t tell when you’ve succeeded.
      - read: The old deck was at 2.9 m. The new bridge must last 120 years. Where should its deck go?
        chart:
          style: bar
          title: Highest river level in big floods
          unit: metres
          points:
            - { label: '1968', value: 2.1 }
            - { label: '1995', value: 2.4 }
            - { label: '2009', value: 2.8 }
            - { label: Last year, value: 3.1 }
        correct: Well above 3.1 m
        incorrect:
          - At exactly 3.1 m
          - At the average, 2.6 m
        explanation: The floods are getting higher, and they carry trees. You design for the worst that’s likely in future.
      - choice: The council wants drawings by Friday. You haven’t visited the village.
        best:
          text: Go and talk to the people who’ll use it
          outcome: You learn that it must take mobility scooters and a farmer’s sheep.
        fair:
          text: Study maps and photos online
          outcome: You get the span right, but miss the sheep.
        poor:
          text: Reuse the drawings from another bridge
          outcome: Different river, different ground. They’re useless.
      - order: Put the design cycle in order.
        items:
          - Define the need
          - Sketch several ideas
          - Model the best one
          - Test it
          - Improve and repeat
        explanation: Your first idea is rarely your best, so engineers go round this loop while changes are still cheap.
    ending: 'You have a specification. Tomorrow: why things stand up.'
  - title: Forces
    art: triangular_ruler
    steps:
      - scene: 'A bridge has one job: to carry every load safely into the ground. Each part is being pulled or squashed. Once you can see that, you’ll never look at a crane in the same way.'
      - sort: Pulled or squashed?
        groups:
          Tension (pulled):
            - A swing’s chains
            - A tug-of-war rope
          Compression (squashed):
            - A table leg
            - The stones in an arch
        explanation: Cables only work in tension. Stone is superb in compression. Good design gives each material the job that it likes.
      - quiz: Why are so many bridges made of triangles?
        correct: They can’t change shape unless a side changes length
        incorrect:
          - They let the wind pass through instead of catching it
          - They need fewer bolts than any other shape does
        explanation: Push a square frame and it folds. Add a diagonal and it locks. A frame of triangles is a truss.
      - read: How much crowd load does each support carry?
        document:
          title: Crowd load
          lines:
            - 'Deck: 20 m long, 2 m wide'
            - 'A packed crowd: 5 kilonewtons (kN) on each square metre'
            - 'Supports: one at each end, sharing equally'
        correct: 100 kN
        incorrect:
          - 200 kN
          - 50 kN
        explanation: 40 square metres × 5 is 200 kN, split between two ends. That’s about ten tonnes each, before the bridge’s own weight.
      - read: What does doubling the depth do?
        chart:
          style: bar
          title: Sag of model beams under one load
          unit: mm
          points:
            - { label: 10 mm deep, value: 32 }
            - { label: 20 mm deep, value: 4 }
            - { label: 40 mm deep, value: 0.5 }
        correct: Cuts the sag to an eighth
        incorrect:
          - Cuts the sag in half
          - Makes almost no difference
        explanation: Stiffness grows with depth cubed. Try bending a ruler flat, then on its edge.
      - write: Explain how your weight gets from the middle of a truss bridge to the ground.
        model_answer: My weight pushes on the deck, which passes it to the truss. The top bars are squashed and the bottom bars are pulled, carrying it to the ends. The foundations then spread it into the ground.
        criteria:
          - Follows a path
          - Uses tension or compression
          - Ends at the foundations
    ending: Your bridge has a shape. Now it needs a material.
  - title: Materials
    art: nut_and_bolt
    steps:
      - scene: There’s no best material, only the best one for this job. Strength, weight, cost, carbon and upkeep all pull different ways. That’s called a trade-off.
      - read: You can spend up to £300,000 on building it. Which affordable option costs least over 120 years?
        document:
          title: Options for Aldbeck
          lines:
            - 'Timber: £180,000, replace after 40 years'
            - 'Steel: £260,000, lasts 120 years, plus £90,000 of painting'
            - 'Concrete: £340,000, lasts 120 years'
        correct: Steel
        incorrect:
          - Timber
          - Concrete
        explanation: Timber would be built three times, costing £540,000. Steel totals £350,000. Concrete is over the budget to build.
      - quiz: A bar must carry 60 kN. With a safety factor of 1.5, what load do you design it for?
        correct: 90 kN
        incorrect:
          - 61.5 kN
          - 40 kN
        explanation: The margin covers what you can’t know exactly, such as flaws, wear and surprising loads.
      - read: Up to which load does it stretch evenly?
        chart:
          style: line
          title: Stretch of a steel sample
          unit: mm
          points:
            - { label: 10 kN, value: 1 }
            - { label: 20 kN, value: 2 }
            - { label: 30 kN, value: 3 }
            - { label: 40 kN, value: 4 }
            - { label: 50 kN, value: 11 }
        correct: 40 kN
        incorrect:
          - 20 kN
          - 50 kN
        explanation: Up to there it springs back. Beyond it the steel yields and stays bent, so designs keep well below that point.
      - choice: A supplier offers steel at a third off, but without test certificates.
        best:
          text: Turn it down
          outcome: You can’t calculate with a strength that you don’t know.
        fair:
          text: Buy it and pay a lab to test samples
          outcome: It might pass, but the tests eat the saving and you still can’t trace each batch.
        poor:
          text: Use it, since you have a safety factor
          outcome: The margin is for the unknown. You’ve just spent it on purpose.
      - write: Suggest one way to cut the bridge’s carbon footprint.
        model_answer: Use recycled steel, and make lightly loaded bars thinner. Less steel also means a lighter bridge, so the foundations need less concrete.
        criteria:
          - A specific change
          - Explains why it helps
          - Keeps it safe
    ending: You’ve made a trade-off and defended it. Tomorrow we break things.
  - title: Test and fail
    art: hammer_and_wrench
    steps:
      - scene: Today we load your model until it breaks. Don’t be sad. A failure in the lab is the cheapest lesson that you’ll ever get.
      - quiz: A long, thin bar on top suddenly bows sideways. What has happened?
        correct: It buckled
        incorrect:
          - It rusted through
          - It snapped in tension
        explanation: Slender parts bow under compression long before they crush. A wider tube or extra bracing cures it.
      - read: Walkers push sideways about once a second. Is that a problem?
        chart:
          style: bar
          title: Sway of the deck when shaken
          unit: mm
          points:
            - { label: 0.5 a second, value: 2 }
            - { label: 1 a second, value: 19 }
            - { label: 1.5 a second, value: 4 }
            - { label: 2 a second, value: 2 }
        correct: Yes, it matches the bridge’s own rhythm
        incorrect:
          - No, because people are light
          - No, only fast shaking matters
        explanation: That’s resonance. London’s Millennium Bridge swayed when it opened in 2000, and was fixed with dampers.
      - order: You add a sensor system to watch the river. Follow the signal.
        items:
          - A sensor measures the water level
          - A chip compares it with the limit
          - A circuit switches on
          - Warning lights flash at the bridge
        explanation: Input, process, output. Modern projects need electronic and software engineers alongside civil ones.
      - choice: You find an error in your own calculation, after it’s been approved.
        best:
          text: Tell the team today
          outcome: It takes an afternoon to fix. Engineers trust people who report their own mistakes.
        fair:
          text: Quietly correct your copy
          outcome: Your copy is right, but the workshop is cutting steel from the old one.
        poor:
          text: Leave it, as the checker signed it
          outcome: The bridge would be weaker than everyone believes.
      - write: Write a short test report on the model.
        model_answer: The model failed at 42 kg when a top bar buckled, short of our 50 kg target. We’ll swap that bar for a wider tube and test again, changing nothing else.
        criteria:
          - What failed and how
          - A number
          - The next change
    ending: Your model failed, and the design is better for it. Tomorrow it’s the real thing.
  - title: Build the bridge
    art: bridge_at_night
    steps:
      - scene: The steel has arrived and the whole village is watching. You’re the engineer on site today, and the decisions are yours.
      - order: Plan the build.
        items:
          - Test the ground
          - Pour the foundations
          - Lift the truss into place
          - Fit the deck and handrails
          - Load-test and open
        explanation: Building the truss on the bank and lifting it in one go keeps people out of the river.
      - read: Which is the longest reach that you can use?
        document:
          title: Crane chart
          lines:
            - 'Reach 10 m: lifts 20 tonnes'
            - 'Reach 14 m: lifts 13 tonnes'
            - 'Reach 18 m: lifts 8 tonnes'
            - 'Truss and lifting gear: 11 tonnes'
        correct: 14 m
        incorrect:
          - 18 m
          - 10 m
        explanation: The further out the load, the more it tries to tip the crane. That turning effect is a moment.
      - choice: Gusts are above the crane’s limit. The mayor and a TV crew are waiting.
        best:
          text: Postpone the lift
          outcome: They grumble. At dawn it’s calm, and the truss lands perfectly.
        fair:
          text: Keep everyone standing by in case it drops
          outcome: It’s safe, but a tired crew waits nine hours for nothing.
        poor:
          text: Lift quickly between gusts
          outcome: The truss swings like a sail, and the operator has to abort.
      - read: Can you open the bridge?
        document:
          title: Final checks
          lines:
            - 'Sag under test load: 31 mm (limit 50)'
            - 'Width: 2.1 m (at least 2.0)'
            - 'Ramp: 1 in 21 (no steeper than 1 in 20)'
            - 'Gaps in the railing: 130 mm (at most 100)'
        correct: Not until the railing is fixed
        incorrect:
          - Not until the ramp is made gentler
          - Yes, everything passes
        explanation: A small child could slip through 130 mm. You check against the specification from day one, line by line.
      - write: Tell the village why they can trust their bridge.
        model_answer: It stands well above the highest flood on record, and it’s designed to hold much more than a packed crowd. We tested it with weights this week, and it will be inspected regularly.
        criteria:
          - Mentions floods
          - Mentions testing
          - Needs no maths to follow
    ending: The ribbon is cut. The first to cross are thirty children and, later, the sheep.
