- id: youth-centre
  exercise: group
  title: Save the youth centre
  art: house_with_garden
  brief: Your group has £5,000 to bring more young people into a youth centre. You must agree on one plan. An assessor is watching how you work together.
  duration_seconds: 360
  steps:
    - id: start
      speaker: {name: Zara, art: woman_with_headscarf_medium_skin_tone}
      title: Getting started
      text: So... does anyone know how we should start?
      skill: leadership
      options:
        - id: a
          text: I have a plan already. Let me talk you through it.
          points: 1
          feedback: You got things moving, but before hearing anyone else.
          reaction: Oh. All right, go on then.
        - id: b
          text: Shall we take a minute each, then compare ideas?
          points: 2
          feedback: You gave the group a fair way to work.
          reaction: Good plan. I will keep time.
        - id: c
          text: I do not mind. Whatever you all think.
          points: 0
          feedback: Assessors can only mark what you contribute.
          reaction: Right... anyone else?
    - id: cost
      speaker: {name: Callum, art: man_student_light_skin_tone}
      title: A costly idea
      text: A recording studio! It is £7,000, but it would be amazing.
      skill: problem_solving
      options:
        - id: a
          text: Music could work. What could we get for £3,000?
          points: 2
          feedback: You kept the good part and respected the budget.
          reaction: Second-hand kit, maybe. Yes!
        - id: b
          text: Brilliant. We can worry about the money later.
          points: 0
          feedback: The plan would break the one rule in the brief.
          reaction: Great! Wait, where do we find £2,000?
        - id: c
          text: That is over budget, so it is out.
          points: 1
          feedback: Correct, but you lost a useful idea.
          reaction: Fine. Forget it.
    - id: quiet
      speaker: {name: Femi, art: artist_dark_skin_tone}
      title: A quiet voice
      text: I used to go there, but... it does not matter.
      skill: empathy
      options:
        - id: a
          text: OK. Back to the studio, then.
          points: 0
          feedback: You missed the only person who knows the centre.
          reaction: Yes. Never mind.
        - id: b
          text: You need to speak up more, Femi.
          points: 1
          feedback: You noticed Femi, but put them on the spot.
          reaction: Sorry. I will try.
        - id: c
          text: That sounds useful, Femi. What made you stop going?
          points: 2
          feedback: A warm, open question uncovered the real problem.
          reaction: The last bus leaves before it closes.
    - id: clash
      speaker: {name: Zara, art: woman_with_headscarf_medium_skin_tone}
      title: A disagreement
      text: We should pay for a minibus. Callum only cares about his studio.
      skill: teamwork
      options:
        - id: a
          text: Let us just vote and move on.
          points: 1
          feedback: A vote decides it, but leaves the bad feeling.
          reaction: Fine, but he will sulk.
        - id: b
          text: One gets people there and one makes them stay. Could we split it?
          points: 2
          feedback: You found the goal that both ideas share.
          reaction: I had not thought of it like that.
        - id: c
          text: She is right, Callum. You are not listening.
          points: 0
          feedback: Taking sides against a person splits the group.
          reaction: See? Now he has stopped talking.
    - id: finish
      speaker: {name: Callum, art: man_student_light_skin_tone}
      title: One minute left
      text: We are nearly out of time. What do we tell the assessor?
      skill: communication
      options:
        - id: a
          text: £3,000 on music and £2,000 on transport. All agreed?
          points: 2
          feedback: A short summary, with a check that everyone agrees.
          reaction: Agreed. That is really clear.
        - id: b
          text: Wait, I have a completely new idea.
          points: 0
          feedback: A new idea now leaves the group with no answer.
          reaction: Now? There is no time!
        - id: c
          text: Leave it to me. I will think of something.
          points: 1
          feedback: Confident, but the others do not know what you will say.
          reaction: I hope it is what we discussed.
- id: snack-launch
  exercise: group
  title: Launch a snack
  art: popcorn
  brief: Your group must choose one healthy snack to sell in schools for under £1, and agree how to launch it. An assessor is watching how you work together.
  duration_seconds: 360
  steps:
    - id: brief
      speaker: {name: Callum, art: man_student_light_skin_tone}
      title: Rushing in
      text: Chocolate doughnuts. Everyone loves them. Done!
      skill: problem_solving
      options:
        - id: a
          text: Sounds good. That was quick.
          points: 0
          feedback: Doughnuts do not meet the brief.
          reaction: Easiest task ever.
        - id: b
          text: No, it should be apples.
          points: 1
          feedback: Healthier, but you swapped one guess for another.
          reaction: Who is going to queue for an apple?
        - id: c
          text: The brief says healthy and under £1. What fits both?
          points: 2
          feedback: You brought everyone back to the goal.
          reaction: Oh, I missed that. Popcorn, maybe?
    - id: idea
      speaker: {name: Femi, art: artist_dark_skin_tone}
      title: Stuck for ideas
      text: Plain popcorn is cheap, but it is a bit boring.
      skill: creativity
      options:
        - id: a
          text: What if students voted for a new flavour each month?
          points: 2
          feedback: You built on an idea and made it stronger.
          reaction: And the vote would advertise it too!
        - id: b
          text: We could copy whatever sells best in shops.
          points: 1
          feedback: Practical, but it gives nobody a reason to switch.
          reaction: I suppose that would be safe.
        - id: c
          text: Healthy food is always boring.
          points: 0
          feedback: That drains the energy from the group.
          reaction: So do we give up?
    - id: challenge
      speaker: {name: Zara, art: woman_with_headscarf_medium_skin_tone}
      title: You are challenged
      text: I do not think your idea works. Some flavours could set off allergies.
      skill: resilience
      options:
        - id: a
          text: OK, forget I said anything.
          points: 1
          feedback: You listened, but dropped an idea that could be fixed.
          reaction: I did not mean all of it was bad.
        - id: b
          text: Good point. We could check and label every flavour first.
          points: 2
          feedback: You used criticism to improve the plan.
          reaction: That would solve it for me.
        - id: c
          text: You are just looking for problems.
          points: 0
          feedback: She raised a real risk, and you made it personal.
          reaction: I am trying to help.
    - id: drift
      speaker: {name: Callum, art: man_student_light_skin_tone}
      title: Off topic
      text: That reminds me of this film I saw. So there is this shark...
      skill: leadership
      options:
        - id: a
          text: I saw that! The ending was the best bit.
          points: 0
          feedback: Friendly, but the clock is running.
          reaction: I know! And the bit with the boat...
        - id: b
          text: Tell me after! We have three minutes to plan the launch.
          points: 2
          feedback: You refocused the group and kept it friendly.
          reaction: Fair enough. Free samples?
        - id: c
          text: Stop wasting our time, Callum.
          points: 1
          feedback: You saved time, but lost his goodwill.
          reaction: All right. No need to snap.
    - id: credit
      speaker: {name: Femi, art: artist_dark_skin_tone}
      title: Presenting the plan
      text: The assessor wants to know who came up with all this.
      skill: teamwork
      options:
        - id: a
          text: It was mostly me, to be honest.
          points: 0
          feedback: Assessors saw who did what, and they value fairness.
          reaction: Oh. I thought we all did.
        - id: b
          text: It was nothing to do with me, really.
          points: 1
          feedback: Modest, but you should own your part too.
          reaction: That is not true. You helped a lot.
        - id: c
          text: Callum chose popcorn, Zara made it safe, and we built on it.
          points: 2
          feedback: You shared the credit and were specific.
          reaction: We made a good team.
