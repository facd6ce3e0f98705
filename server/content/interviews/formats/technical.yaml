id: technical
name: Technical
summary: Think out loud about a problem from a sector you choose.
tip: You do not need to be an expert. Go step by step and say why. Your thinking matters as much as the answer.
art: gear
interviewer: {name: Dr Rahman, role: Technical lead, art: woman_scientist_medium_dark_skin_tone}
answer_seconds: 240
sectors:
  - {id: technology, name: Technology, art: laptop}
  - {id: healthcare, name: Healthcare, art: stethoscope}
  - {id: engineering, name: Engineering, art: gear}
  - {id: finance, name: Finance, art: pound_banknote}
  - {id: science, name: Science, art: microscope}
  - {id: media, name: Media, art: clapper_board}
  - {id: law, name: Law, art: balance_scale}
  - {id: construction, name: Construction, art: building_construction}
  - {id: hospitality, name: Food and travel, art: fork_and_knife_with_plate}
  - {id: business, name: Business, art: briefcase}
prompts:
  - id: slow-website
    sector_id: technology
    text: A customer says that your website will not load. How do you find out why?
    hint: Work out whether it is just them or everyone.
    skill: problem_solving
    key_points:
      - {label: Try it yourself, terms: [try, test, reproduc, myself, open]}
      - {label: Ask for details, terms: [ask, error, message, browser, device]}
      - {label: Check what changed, terms: [chang, updat, log, server, connection, internet]}
    model_answer: First I would try the site myself, because that shows whether it is broken for everyone. Then I would ask which device they use and what error they see. Finally I would check the server logs and any recent updates.
  - id: guess-number
    sector_id: technology
    text: A program must guess a number from 1 to 100. It is told higher or lower each time. What is its best plan?
    hint: How many numbers can one guess rule out?
    skill: problem_solving
    key_points:
      - {label: Start in the middle, terms: ["50", middle, fifty, halfway]}
      - {label: Halve the range each time, terms: [half, halv, binary, split]}
      - {label: Count the guesses, terms: [seven, "7"]}
    model_answer: First it should guess 50, because the middle rules out half the numbers. Then it guesses the middle of what is left, halving the range each time. That finds any number in seven guesses at most.
  - id: unwell-patient
    sector_id: healthcare
    text: Someone in a waiting room says that they feel faint. You are on work experience. What do you do?
    hint: Know the limits of your role.
    skill: empathy
    key_points:
      - {label: Get a trained person, terms: [nurse, doctor, staff, supervisor, first aid, help]}
      - {label: Stop them falling, terms: [sit, lie, lay, fall, floor, chair]}
      - {label: Stay and reassure, terms: [stay, reassur, calm, talk, comfort]}
    model_answer: First I would call a nurse, because I am not trained to treat anyone. Then I would ask the person to lie down or sit so that they cannot fall. I would stay and talk calmly until help arrived.
  - id: stop-infection
    sector_id: healthcare
    text: How would you stop an infection spreading around a hospital ward?
    hint: Think about hands, surfaces and people.
    skill: problem_solving
    key_points:
      - {label: Clean hands, terms: [hand, wash, sanitis, gel]}
      - {label: Protect and clean, terms: [glove, mask, apron, ppe, disinfect, surface]}
      - {label: Keep infected patients apart, terms: [isolat, separat, apart, own room, side room]}
    model_answer: First everyone should wash their hands before and after each patient, because hands carry germs. Next I would wear gloves and disinfect surfaces. Finally I would move infected patients to a separate room.
  - id: paper-bridge
    sector_id: engineering
    text: How would you make a bridge from paper that can hold a book?
    hint: Shape matters more than material.
    skill: creativity
    key_points:
      - {label: Use a strong shape, terms: [triangle, fold, tube, roll, arch, zigzag]}
      - {label: Spread the load, terms: [spread, load, weight, support, force]}
      - {label: Test and improve, terms: [test, try, prototype, improv]}
    model_answer: First I would fold the paper into a zigzag, because triangles resist bending. Then I would add rolled supports to spread the load. Finally I would test it with small weights and strengthen whichever part bends.
  - id: torch-fault
    sector_id: engineering
    text: A torch will not switch on. Talk me through finding the fault.
    hint: Start with the most likely cause.
    skill: problem_solving
    key_points:
      - {label: Check the power, terms: [batter, power, charg]}
      - {label: Check the circuit, terms: [bulb, switch, wire, contact, circuit, led]}
      - {label: Change one thing at a time, terms: [one at a time, one thing, one part, each, one by one]}
    model_answer: First I would try new batteries, because they are the most likely cause. Then I would check the contacts, the switch and the bulb. I would change one part at a time so that I know which one was faulty.
  - id: stall-profit
    sector_id: finance
    text: A stall sells 50 drinks at £2. Each costs 80p to make, and the pitch costs £20. What is the profit?
    hint: Show your working.
    skill: problem_solving
    key_points:
      - {label: Find the sales, terms: ["100", hundred]}
      - {label: Add up the costs, terms: ["60", sixty]}
      - {label: Reach the profit, terms: ["profit is £40", "profit of £40", "£40 profit", "leaves £40", "= £40", "= 40", "profit is 40", "40 profit", "make £40"]}
    model_answer: First I work out sales, which are 50 times £2, or £100. Then I add the costs of £40 for drinks and £20 for the pitch, making £60. So the profit is £40, because profit is sales minus costs.
  - id: explain-interest
    sector_id: finance
    text: Explain to a ten-year-old why borrowing money usually costs money.
    hint: Use small numbers and an everyday example.
    skill: communication
    key_points:
      - {label: Name interest, terms: [interest]}
      - {label: Explain the lender's side, terms: [risk, wait, lender, bank, cannot use]}
      - {label: Give an example, terms: [example, imagine, say you, if you]}
    model_answer: Imagine you borrow £10 and pay back £11. The extra £1 is called interest. You pay it because the lender has to wait for their money, and there is a risk that they never get it back.
  - id: fair-test
    sector_id: science
    text: How would you test whether a plant food really works?
    hint: What would you compare it with?
    skill: problem_solving
    key_points:
      - {label: Use a control group, terms: [control, without, compar, no food, only water]}
      - {label: Keep the rest the same, terms: [same, fair, variable]}
      - {label: Measure and repeat, terms: [measur, repeat, average, height, record]}
    model_answer: First I would grow ten plants with the food and ten without, as a control. I would keep the light and water the same, because otherwise they could explain any difference. Then I would measure the heights and compare the averages.
  - id: odd-result
    sector_id: science
    text: One of your results is very different from the rest. What do you do?
    hint: Good scientists do not hide surprises.
    skill: resilience
    key_points:
      - {label: Look for an error, terms: [check, error, mistake, equipment]}
      - {label: Repeat the test, terms: [repeat, again, redo, retest]}
      - {label: Report it honestly, terms: [record, report, honest, note, write]}
    model_answer: First I would check my equipment and method for an error. Then I would repeat that test, because one reading could be chance. Finally I would record the odd result in my report and explain what I did about it.
  - id: check-story
    sector_id: media
    text: A dramatic video is spreading online. How do you check it before reporting it?
    hint: Being right matters more than being first.
    skill: communication
    key_points:
      - {label: Find the source, terms: [source, original, who posted, who filmed]}
      - {label: Confirm it elsewhere, terms: [confirm, witness, second, police, another, verif]}
      - {label: Check when and where, terms: [date, location, old, edit, fake, reverse]}
    model_answer: First I would find who filmed the original. Then I would check the date and location, because old clips are often shared as new. Finally I would confirm it with a second source, such as a witness.
  - id: grow-podcast
    sector_id: media
    text: A school podcast has only 20 listeners. How would you grow it?
    hint: Start with the people, then the promotion.
    skill: creativity
    key_points:
      - {label: Understand the audience, terms: [audience, survey, ask, feedback]}
      - {label: Promote it, terms: [poster, clip, shar, advert, promot, assembly, social]}
      - {label: Measure what works, terms: [measur, track, count, numbers, compar]}
    model_answer: First I would ask students what they want to hear, because promotion will not save a dull show. Then I would play short clips in assembly. Finally I would track the numbers for each episode and make more of what works.
  - id: broken-window
    sector_id: law
    text: Two people give different accounts of an accident. How do you work out what happened?
    hint: Separate what is known from what is claimed.
    skill: problem_solving
    key_points:
      - {label: Hear both sides, terms: [both, each, separate, listen]}
      - {label: Look for evidence, terms: [evidence, cctv, photo, witness, camera]}
      - {label: Stay fair, terms: [fair, bias, assum, open mind, neutral]}
    model_answer: First I would listen to each person separately and write down where they agree. Then I would look for evidence such as photos or witnesses. I would keep an open mind, because honest people can remember things differently.
  - id: write-rule
    sector_id: law
    text: A park sign says No vehicles. Should that include an ambulance or a wheelchair?
    hint: Ask why the rule was made.
    skill: communication
    key_points:
      - {label: Find the rule's purpose, terms: [purpose, meant, aim, safe, protect, intend]}
      - {label: Consider exceptions, terms: [except, emergenc, disab, allow]}
      - {label: Suggest clearer words, terms: [reword, rewrit, clear, chang, should say]}
    model_answer: First I would ask what the rule is for, which is keeping people safe. Both should be allowed, because banning them would harm people instead. So I would rewrite the sign to name cars and motorbikes, with an exception for emergencies.
  - id: site-safety
    sector_id: construction
    text: You see a loose cable across a walkway on a building site. What do you do?
    hint: Think about now, and about next time.
    skill: leadership
    key_points:
      - {label: Keep people away, terms: [warn, barrier, cone, sign, away, block]}
      - {label: Report it, terms: [report, supervisor, manager, electrician]}
      - {label: Prevent a repeat, terms: [prevent, again, cover, rerout, record, future]}
    model_answer: First I would warn people and put up a barrier without touching the cable, because it could be live. Then I would report it to the supervisor. Finally I would suggest a cable cover so that it does not happen again.
  - id: order-tiles
    sector_id: construction
    text: A floor is 4 metres by 3 metres. One box of tiles covers 1 square metre. How many boxes do you order?
    hint: Real tiles get cut and broken.
    skill: problem_solving
    key_points:
      - {label: Work out the area, terms: ["12", twelve]}
      - {label: Allow for waste, terms: [extra, spare, waste, break, cut]}
      - {label: Give a final order, terms: ["13", "14", thirteen, fourteen]}
    model_answer: First I multiply 4 by 3 to get 12 square metres. Then I add about a tenth extra, because some tiles will be cut or broken. That is just over 13, so I would order 14 boxes.
  - id: food-allergy
    sector_id: hospitality
    text: A guest with a nut allergy asks whether a dish is safe. You are not sure. What do you do?
    hint: A guess could be dangerous.
    skill: empathy
    key_points:
      - {label: Never guess, terms: [guess, not sure, honest, not know, "don't know"]}
      - {label: Check properly, terms: [chef, kitchen, allergen, ingredient, label]}
      - {label: Look after the guest, terms: [alternative, another, other dish, offer, suggest]}
    model_answer: First I would say that I am not sure, because a guess could make them seriously ill. Then I would ask the chef and check the allergen record. If there was any doubt, I would offer another dish that the chef confirms is safe.
  - id: falling-sales
    sector_id: business
    text: A shop's sales have dropped for three months. How would you find out why?
    hint: Look inside and outside the shop.
    skill: problem_solving
    key_points:
      - {label: Study the numbers, terms: [data, numbers, figures, compar, last year, which product]}
      - {label: Ask people, terms: [ask, survey, review, feedback]}
      - {label: Look outside, terms: [competit, rival, other shop, season, roadwork, online]}
    model_answer: First I would compare the figures with last year, because the dip might be seasonal. Then I would ask customers and staff what has changed. Finally I would visit rival shops to check their prices.
